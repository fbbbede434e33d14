import { shareAsync } from 'expo-sharing';
import { nativeSharer } from './native-sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('hands the file to expo-sharing as a PDF', async () => {
  await nativeSharer.share('file:///cache/report.pdf');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/report.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
