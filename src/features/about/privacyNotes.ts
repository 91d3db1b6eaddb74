export const PRIVACY_NOTES = [
  {
    artwork: 'green-book',
    title: 'Your journal',
    paragraphs: [
      "Your email, entries, photos and reports are stored on this phone and on Lovage's own server, which keeps your phones in step and runs the analysis. On an iPhone, they're also part of your iCloud backup.",
      'There are no adverts and no tracking. A report or an export goes only where you share it.',
      'A report has your notes, and any Flare Support message of yours that mentions a warning sign such as blood or a fever. You see it before you share it.',
    ],
  },
  {
    artwork: 'camera',
    title: 'Photos, voice and location',
    paragraphs: [
      'Photos are stored without their location or camera details.',
      "Your phone turns speech into text, on the device where it can, and otherwise through its maker's speech service. Lovage receives only the text.",
      "Your position is sent to find the nearest toilets. The server doesn't store it. The last toilets found stay on this phone.",
    ],
  },
  {
    artwork: 'package',
    title: 'Leaving',
    paragraphs: [
      'You can export your journal at any time, for free. Deleting your account signs you out at once, and removes all records and files within 30 days.',
    ],
  },
];
