import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printDocument, shareDocument } from '@/services/htmlDocument';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return { uri, move: (destination: { uri: string }) => mockMove(uri, destination.uri) };
  }),
}));

test('a document is shared as a PDF under its own name', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///print/1.pdf', numberOfPages: 1 });
  await shareDocument('receipt', '<p>Receipt</p>');
  expect(mockMove).toHaveBeenCalledWith('file:///print/1.pdf', 'file:///cache/receipt.pdf');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/receipt.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printDocument('<p>Receipt</p>')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('Printing job failed'));
  await expect(printDocument('<p>Receipt</p>')).rejects.toThrow('Printing job failed');
});
