import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { html } from '../../../server/src/routes/pages/html';
import {
  createMemberWithEmail,
  generateEmail,
  readCode,
  requestEmailCode,
} from '../../support/accounts';
import { setUpServer } from '../setUpServer';

const server = await setUpServer({
  settings: {
    OPERATOR_NAME: 'Ade & <b>Sons</b>',
    MAIL_FROM: 'Homefolk <hello@homefolk.example>',
  },
});

async function fetchPage(path, options?) {
  const response = await fetch(`${server.url}/${path}`, options);
  return {
    status: response.status,
    headers: response.headers,
    text: await response.text(),
  };
}

function submitForm(path, fields) {
  return fetchPage(path, { method: 'POST', body: new URLSearchParams(fields) });
}

async function requestDeletionCode(email, typedEmail = email) {
  const { text } = await submitForm('delete-account', { email: typedEmail });
  return {
    challengeId: text.match(/name="challengeId"\s+value="([^"]+)"/)[1],
    code: readCode(server.inbox.mails, email),
  };
}

async function isSignedIn(member) {
  return (await member.api.fetchRoute('GET /me')).ok;
}

test('the contact defaults to the address in MAIL_FROM', async () => {
  expect(await server.api.request('GET /operator')).toMatchObject({
    email: 'hello@homefolk.example',
  });
});

describe.each([
  ['rules', 'Community rules'],
  ['privacy', 'Privacy notice'],
  ['child-safety', 'Child safety'],
  ['contact', 'Contact us'],
  ['delete-account', 'Delete your account'],
])('/%s', (path, title) => {
  test('is served without a token', async () => {
    expect((await fetchPage(path)).text).toContain(`<h1>${title}</h1>`);
  });

  test('has no script and allows none', async () => {
    const { headers, text } = await fetchPage(path);

    expect(text).not.toContain('<script');
    expect(headers.get('Content-Security-Policy')).toMatch(
      /^default-src 'none'(?!.*script-src)/,
    );
  });
});

test.each([
  ['', 'de-DE,ar-SY;q=0.9,en;q=0.5', 'lang="ar" dir="rtl"'],
  ['', 'de-DE', 'lang="en" dir="ltr"'],
  ['?lang=en', 'ar', 'lang="en" dir="ltr"'],
  ['?lang="><script>', 'en', 'lang="en" dir="ltr"'],
])(
  'the query "%s" with Accept-Language %s gives %s',
  async (query, languages, attributes) => {
    const { text } = await fetchPage(`privacy${query}`, {
      headers: { 'Accept-Language': languages },
    });

    expect(text).toContain(`<html ${attributes}>`);
  },
);

test("the operator's name is escaped", async () => {
  expect((await fetchPage('contact')).text).toContain(
    'Ade &amp; &lt;b&gt;Sons&lt;/b&gt;',
  );
});

test('no interpolated string can open a tag or close an attribute', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(html`${text}`.markup).not.toMatch(/[<>"']/);
    }),
  );
});

describe('the deletion page', () => {
  test('deletes the account for an address and a code as people type them', async () => {
    const member = await createMemberWithEmail(server);
    const proof = await requestDeletionCode(
      member.email,
      ` ${member.email.toUpperCase()} `,
    );
    const code = proof.code.replace(/\d/g, digit => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `);

    await submitForm('confirm-deletion', { ...proof, code });

    expect(await isSignedIn(member)).toBe(false);
  });

  test('keeps the account after a wrong code', async () => {
    const member = await createMemberWithEmail(server);
    const proof = await requestDeletionCode(member.email);
    const code = proof.code === '000000' ? '000001' : '000000';

    const { text } = await submitForm('confirm-deletion', { ...proof, code });

    expect(text).toContain('That code is not right.');
    expect(await isSignedIn(member)).toBe(true);
  });

  test('refuses a sign-in code', async () => {
    const member = await createMemberWithEmail(server);

    await submitForm(
      'confirm-deletion',
      await requestEmailCode(server, member.email),
    );

    expect(await isSignedIn(member)).toBe(true);
  });

  test('says that an address has no account once its code is proved', async () => {
    const proof = await requestDeletionCode(generateEmail());

    expect((await submitForm('confirm-deletion', proof)).text).toContain(
      'No account uses this e-mail address.',
    );
  });

  test('shows a malformed address again, escaped', async () => {
    const { text } = await submitForm('delete-account', {
      email: '"><script>',
    });

    expect(text).toContain('value="&quot;&gt;&lt;script&gt;"');
  });

  test.each(['delete-account', 'confirm-deletion'])(
    'refuses a POST to /%s without a body',
    async path => {
      expect((await fetchPage(path, { method: 'POST' })).status).toBe(400);
    },
  );
});
