import type { ReactNode } from 'react';

import type { ReorderChange } from '@/lib/history/planReorder';
import type { ReorderProposal } from '@/lib/history/reorderProposal';
import { formatLineName } from '@/lib/lineText';
import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';

import { ReplaceCartDialog } from '../cart/ReplaceCartDialog';
import { ItemTile } from '../illustrations/ItemTile';
import { Banner } from '../ui/Banner';
import { Dialog } from '../ui/Dialog';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface ReorderDialogProps {
  proposal: ReorderProposal | null;
  error: Error | null;
  onConfirm: (proposal: ReorderProposal) => void;
  onOpenMenu: (cafeId: string) => void;
  onDismiss: () => void;
}

function ChangeList({ changes }: { changes: ReorderChange[] }): ReactNode {
  const { t } = useLocale();
  return changes.map((change, index) => (
    <Row key={index} gap="md" accessible>
      <ItemTile illustration={change.previousLine.illustration} size={44} />
      <Column grow>
        <Text variant="strong">{formatLineName(change.previousLine)}</Text>
        <Text variant="support" color={change.isLineKept ? 'pending' : 'danger'}>
          {t(`reorder.changes.${change.kind}`, { replace: change })}
        </Text>
      </Column>
    </Row>
  ));
}

/** Names what a reorder would change, or why it failed. Renders nothing otherwise. */
export function ReorderDialog({
  proposal,
  error,
  onConfirm,
  onOpenMenu,
  onDismiss,
}: ReorderDialogProps): ReactNode {
  const { t } = useLocale();
  if (error) {
    return (
      <Dialog
        title={t('reorder.failedTitle')}
        message={getErrorText(error, t)}
        confirmLabel={t('common.close')}
        cancelLabel={null}
        onConfirm={onDismiss}
        onCancel={onDismiss}
      />
    );
  }
  if (!proposal) return null;

  const { cafe, lines, changes, replacedCafeName } = proposal;
  if (lines.length === 0) {
    return (
      <Dialog
        title={t('reorder.unavailableTitle')}
        message={t('reorder.unavailableMessage')}
        confirmLabel={t('reorder.openMenu')}
        onConfirm={() => onOpenMenu(cafe.id)}
        onCancel={onDismiss}
      >
        <ChangeList changes={changes} />
      </Dialog>
    );
  }
  if (changes.length === 0 && replacedCafeName !== null) {
    return (
      <ReplaceCartDialog
        cafeName={replacedCafeName}
        onConfirm={() => onConfirm(proposal)}
        onCancel={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title={t('reorder.changedTitle')}
      confirmLabel={t(replacedCafeName ? 'reorder.replaceCart' : 'reorder.openCheckout')}
      onConfirm={() => onConfirm(proposal)}
      onCancel={onDismiss}
    >
      <ChangeList changes={changes} />
      {!!replacedCafeName && (
        <Banner
          icon="bag-handle"
          message={t('reorder.replaceMessage', { cafeName: replacedCafeName })}
        />
      )}
    </Dialog>
  );
}
