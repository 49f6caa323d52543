import {
  POLL_OPTION_COUNT_LIMITS,
  POLL_OPTION_LIMITS,
  POLL_QUESTION_LIMITS,
} from '@homefolk/contract/rules/chat';
import {
  getTextLengthError,
  normalizeName,
  type TextLengthError,
} from '@homefolk/contract/rules/text';

export type PollFieldError = TextLengthError | 'duplicate';

/** Blank option fields are ignored once enough others are filled. */
export function validatePollForm(question: string, optionFields: string[]) {
  const texts = optionFields.map(normalizeName);
  const options = texts.filter(text => text !== '');
  const { min } = POLL_OPTION_COUNT_LIMITS;

  function getOptionError(text: string, index: number): PollFieldError | null {
    if (text === '') {
      return options.length < min && index < min ? 'too_short' : null;
    }
    return texts.indexOf(text) < index
      ? 'duplicate'
      : getTextLengthError(text, POLL_OPTION_LIMITS);
  }

  const questionError = getTextLengthError(question, POLL_QUESTION_LIMITS);
  const optionErrors = texts.map(getOptionError);
  return {
    options,
    questionError,
    optionErrors,
    isValid: [questionError, ...optionErrors].every(error => error === null),
  };
}

/** Sets one field, and appends a blank one when the last is filled and the limit allows it. */
export function setOptionField(
  optionFields: string[],
  fieldIndex: number,
  text: string,
): string[] {
  const fields = optionFields.map((field, index) =>
    index === fieldIndex ? text : field,
  );
  const needsBlankField =
    fields.at(-1) !== '' && fields.length < POLL_OPTION_COUNT_LIMITS.max;
  return needsBlankField ? [...fields, ''] : fields;
}
