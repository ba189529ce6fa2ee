const keepUrl = (url) => url;

/** What the live link screen says about the two kinds of link, and how each program takes one. */
export const LINK_KINDS = {
  calendar: {
    title: 'Calendar feed',
    icon: 'calendar-sync-outline',
    tone: 'primary',
    headline: 'Your planner in your own calendar',
    explanation:
      'Your activities appear in Outlook, Google Calendar or Apple Calendar, and follow when they change here.',
    warning: 'Anyone with this address can read your activities. Keep it to yourself.',
    programs: [
      {
        name: 'Outlook',
        getUrl: keepUrl,
        steps: [
          'In the calendar, choose Add calendar, then Subscribe from web.',
          'Paste the address and choose Import.',
        ],
      },
      {
        name: 'Google',
        getUrl: keepUrl,
        steps: [
          'On a computer, choose + beside Other calendars, then From URL.',
          'Paste the address and choose Add calendar. Google can take a day to show a change.',
        ],
      },
      {
        name: 'Apple',
        getUrl: (url) => url.replace(/^https?:/, 'webcal:'),
        openLabel: 'Open in Calendar',
        steps: [
          'On an iPhone, tap Open in Calendar, then Subscribe.',
          'On a Mac, choose File, then New Calendar Subscription, and paste the address.',
        ],
      },
    ],
  },
  query: {
    title: 'Live link',
    icon: 'table-refresh',
    tone: 'success',
    headline: 'A spreadsheet that keeps up',
    explanation:
      'Your spreadsheet fetches the current results of this query each time you refresh it.',
    warning:
      'Anyone with this address, or with a spreadsheet that holds it, can read these results.',
    programs: [
      {
        name: 'Excel',
        getUrl: keepUrl,
        steps: [
          'On the Data tab, choose From Web and paste the address.',
          'Connect as Anonymous, pick the sheet Entente and choose Load.',
          'Choose Refresh All whenever you want the latest.',
        ],
      },
      {
        name: 'LibreOffice',
        getUrl: (url) => url.replace(/\.xlsx$/, '.csv'),
        steps: [
          'In Calc, choose Sheet, then External Links.',
          'Paste the address, press Enter and confirm the text import.',
          'Tick Update every, and choose how often.',
        ],
      },
      {
        name: 'Google',
        getUrl: (url) => url.replace(/\.xlsx$/, '.csv'),
        steps: [
          'In a cell of Google Sheets, type =IMPORTDATA("") and paste the address between the quotation marks.',
          'Google refreshes it about once an hour.',
        ],
      },
    ],
  },
};
