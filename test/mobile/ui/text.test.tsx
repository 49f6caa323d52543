import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DirectionView,
  MemberText,
  Text,
  TextField,
} from '../../../mobile/src/components/ui';
import { getInitials } from '../../../mobile/src/components/ui/display/initials';
import { splitLinks } from '../../../mobile/src/components/ui/text/splitLinks';
import { changeLocale } from '../../../mobile/src/i18n';
import { renderWithProviders } from '../support/renderWithProviders';
import { createTestPhone } from '../support/testPhone';

function DraftField() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <TextField
      label={t('send')}
      value={text}
      onChangeText={setText}
      maxCharacters={300}
    />
  );
}

// On a phone, textAlign 'left' is the start of the layout and 'right' is its end.
describe('direction', () => {
  it('aligns Arabic member text to the end of an English layout', async () => {
    await renderWithProviders(<MemberText>مرحبا بكم في Berlin!</MemberText>);
    expect(screen.getByText(/Berlin/)).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  });

  it('aligns English member text to the end of an Arabic layout', async () => {
    await renderWithProviders(<MemberText>Hello!</MemberText>);
    await act(() => changeLocale('ar'));
    expect(screen.getByText('Hello!')).toHaveStyle({
      writingDirection: 'ltr',
      textAlign: 'right',
    });
  });

  it('keeps an English sentence left to right when it starts with an Arabic name', async () => {
    await renderWithProviders(<Text>محمد commented on your post</Text>);
    expect(screen.getByText(/commented/)).toHaveStyle({
      writingDirection: 'ltr',
      textAlign: 'left',
    });
  });

  it('mirrors the layout when the language changes', async () => {
    await renderWithProviders(<DirectionView testID="layout" />);
    await act(() => changeLocale('ar'));
    expect(screen.getByTestId('layout')).toHaveStyle({ direction: 'rtl' });
  });

  it('keeps a draft through English, Arabic and English', async () => {
    await renderWithProviders(<DraftField />);
    fireEvent.changeText(screen.getByLabelText('Send'), 'See you');

    await act(() => changeLocale('ar'));
    expect(screen.getByLabelText('إرسال')).toHaveDisplayValue('See you');
    await act(() => changeLocale('en'));
    expect(screen.getByLabelText('Send')).toHaveDisplayValue('See you');
  });
});

it('counts graphemes after trimming', async () => {
  await renderWithProviders(<DraftField />);
  fireEvent.changeText(screen.getByLabelText('Send'), ' 👨‍👩‍👧‍👦🇳🇬e\u0301 ');
  expect(screen.getByText('3 / 300')).toBeVisible();
});

describe('links', () => {
  it('opens a bare domain over https', async () => {
    const phone = createTestPhone();
    const openUrl = jest.spyOn(phone.device.links, 'openUrl');
    await renderWithProviders(
      <MemberText hasLinks>See example.com.</MemberText>,
      phone,
    );

    fireEvent.press(screen.getByRole('link', { name: 'example.com' }));

    expect(openUrl).toHaveBeenCalledWith('https://example.com');
  });

  it.each([
    'file:///notes.txt',
    'ftp://example.com',
    'ada@example.com',
    'tel:+441632960000',
  ])('leaves %s as text', text => {
    expect(splitLinks(text).filter(segment => segment.url)).toEqual([]);
  });

  it('never changes the text', () => {
    const textParts = fc.array(
      fc.oneof(fc.webUrl(), fc.string({ unit: 'grapheme' })),
    );
    fc.assert(
      fc.property(textParts, parts => {
        const text = parts.join(' ');
        expect(
          splitLinks(text)
            .map(segment => segment.text)
            .join(''),
        ).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['amara', 'A'],
  ['Naija in Manchester', 'NM'],
  ['🇺🇦 Київ', 'К'],
  ['سوريون في برلين', 'س'],
  ['🎉', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
