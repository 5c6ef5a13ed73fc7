import { useMutation } from '@tanstack/react-query';

import { printDocument, shareDocument } from '@/services/htmlDocument';

interface DocumentActions {
  share: () => void;
  isSharing: boolean;
  print: () => void;
  isPrinting: boolean;
}

/** `baseName` is the shared file's name without an extension. */
export function useDocumentActions(
  baseName: string,
  html: string,
  onError: (error: Error) => void,
): DocumentActions {
  const sharing = useMutation({ mutationFn: () => shareDocument(baseName, html), onError });
  const printing = useMutation({ mutationFn: () => printDocument(html), onError });
  return {
    share: sharing.mutate,
    isSharing: sharing.isPending,
    print: printing.mutate,
    isPrinting: printing.isPending,
  };
}
