import { fileNameIn, incomingKind } from './incoming-link';

it.each([
  ['file:///private/var/Documents/Inbox/Tank%204.csv', 'file', 'Tank 4.csv'],
  [
    'content://com.android.externalstorage.documents/document/primary%3AJobs%2F%E5%A1%94.gsi',
    'content',
    '塔.gsi',
  ],
  ['content://com.android.externalstorage.documents/document/primary%3Aring.txt', 'content', 'ring.txt'],
  ['content://media/external/downloads/1042', 'content', ''],
  ['content://mail.provider/someone@example.com/attachment/0.1?type=a.csv', 'content', ''],
  ['content://provider/100%.txt', 'content', ''],
  ['circlefit://expo-sharing', 'share', ''],
  ['circlefit://settings', null, ''],
])('%s is a %s named "%s"', (url, kind, name) => {
  expect([incomingKind(url), fileNameIn(url)]).toEqual([kind, name]);
});
