import { convertHtmlToText } from '../../../components';
import { buildMail } from '../../../testing/mail';
import { TEST_USER } from '../../../testing/records';
import { buildContactFields } from '../review/counterpart';
import { buildMailtoLink, EMPTY_DRAFT, parseRecipients, validateDraft } from './draftRules';
import { buildResponse, listResponseModes } from './responses';

const DRAFT = { ...EMPTY_DRAFT, to: ['finn@molen.example'], subject: 'Plan' };

test('parseRecipients reads a list that was pasted from a mail program', () => {
  const actual = parseRecipients(
    '"Berg, Finn" <Finn@molen.example>; Ana <ana@molen.example>, bo@molen.example',
  );
  expect(actual).toEqual(['finn@molen.example', 'ana@molen.example', 'bo@molen.example']);
});

test('validateDraft names an invalid address', () => {
  expect(validateDraft({ ...DRAFT, cc: ['ana'] })).toEqual({
    cc: '“ana” isn’t an e-mail address.',
  });
});

test('validateDraft limits the total size of attachments', () => {
  const attachments = [{ sizeBytes: 20_000_000 }, { sizeBytes: 7_000_000 }];
  expect(validateDraft({ ...DRAFT, attachments })).toEqual({
    attachments: 'The attachments are larger than 25 MB together.',
  });
});

test('buildMailtoLink escapes the subject and the text', () => {
  const actual = buildMailtoLink({ ...DRAFT, subject: 'A&bcc=x', body: '<p>One</p><p>Two</p>' });
  expect(actual).toBe('mailto:finn@molen.example?subject=A%26bcc%3Dx&body=One%0D%0ATwo');
});

test('convertHtmlToText keeps blank lines, lists and link addresses', () => {
  const html = 'Hi &amp; bye<p><br></p><ul><li><a href="https://molen.example">Site</a></li></ul>';
  expect(convertHtmlToText(html)).toBe('Hi & bye\n\n• Site (https://molen.example)');
});

describe('buildResponse', () => {
  test('replies to Reply-To rather than to the sender', () => {
    const mail = buildMail({ replyTo: ['desk@molen.example'] });
    expect(buildResponse(mail, 'reply', TEST_USER).to).toEqual(['desk@molen.example']);
  });

  test('replies to the recipients of a sent mail', () => {
    const mail = buildMail({ direction: 'out', from: TEST_USER.email, to: ['ana@molen.example'] });
    expect(buildResponse(mail, 'reply', TEST_USER).to).toEqual(['ana@molen.example']);
  });

  test('copies everyone but the user on reply all', () => {
    const mail = buildMail({ cc: ['ana@molen.example'] });
    expect(buildResponse(mail, 'replyAll', TEST_USER).cc).toEqual(['ana@molen.example']);
  });

  test('adds no second reply prefix', () => {
    expect(buildResponse(buildMail({ subject: 'AW: Plan' }), 'reply', TEST_USER).subject).toBe(
      'AW: Plan',
    );
  });

  test('forwards attached files and no inline images', () => {
    const attachments = [{ documentId: 'plan' }, { documentId: 'logo', isInline: true }];
    const actual = buildResponse(buildMail({ attachments }), 'forward', TEST_USER);
    expect(actual.attachments.map(({ id }) => id)).toEqual(['plan']);
  });
});

test('a mail without a sender address can only be forwarded', () => {
  expect(listResponseModes(buildMail({ from: '' }), TEST_USER).map(({ mode }) => mode)).toEqual([
    'forward',
  ]);
});

test.each([
  ['Wilson, Chris', { firstName: 'Chris', lastName: 'Wilson' }],
  ['Ana de Molen', { firstName: 'Ana', lastName: 'de Molen' }],
  ['', { firstName: 'Bo', lastName: 'Kade' }],
])('buildContactFields names the sender "%s"', (fromName, expected) => {
  const actual = buildContactFields(buildMail({ from: 'bo.kade@molen.example', fromName }));
  expect(actual).toEqual({ ...expected, email: 'bo.kade@molen.example' });
});
