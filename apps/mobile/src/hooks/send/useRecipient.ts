import {
  describeRecipient,
  normalisePayeeField,
  normaliseRecipient,
  readRecipient,
} from '@florin/banking';
import { payeesApi, type PayeeCheck, type ToFields } from '@florin/contract';
import { useApiMutation } from '@/api/useApiMutation';
import { findRequestToken } from '@/hooks/requests/request-link';
import { navigator } from '@/navigation/navigator';
import type { Prefill } from '@/navigation/params/send';
import { goesAbroad, type RecipientInput } from './draft';
import type { Draft } from './useDraft';

const isDoubtful = ({ result }: PayeeCheck) => result === 'close_match' || result === 'no_match';

/** Only the check shows whether an IBAN leaves Florin, and so whether its town is needed. */
const lacksTown = (payee: PayeeCheck) => goesAbroad(payee) && !payee.to.town;

function parseInput({ text, name, town, prefill }: RecipientInput) {
  const found = readRecipient(text).map(({ to: parsed, ...asked }) => {
    const to: ToFields =
      'handle' in parsed
        ? parsed
        : { ...parsed, name: name ?? parsed.name, town: town ?? parsed.town };
    return { to, prefill: prefill ?? asked };
  });
  return { found, complete: found.andThen(({ to }) => normaliseRecipient(to)) };
}

/** The recipient field: what it holds, and who that turns out to be. */
export function useRecipient(
  draft: Draft,
  onChosen: (payment: ReturnType<Draft['dispatch']>) => void,
  /** Called when a payee cannot be chosen until the sender has seen or corrected something. */
  onStopped?: () => void,
) {
  const entry = draft.recipient;
  const { found, complete } = parseInput(entry);
  const reading = found.unwrapOr(undefined);
  const check = useApiMutation(payeesApi.check, { onError: 'inline' });

  function choose(payee: PayeeCheck, from: RecipientInput) {
    const prefill = parseInput(from).found.unwrapOr(undefined)?.prefill ?? {};
    onChosen(draft.dispatch({ type: 'payeeChosen', payee, prefill }));
  }

  /** Also discards the reply to any name check that is still in flight. */
  function edit(next: RecipientInput) {
    check.reset();
    draft.dispatch({ type: 'recipientEdited', recipient: next });
  }

  function submit(next: RecipientInput) {
    // A request's link names no payee. Its own screen shows what is asked, and pays it.
    const token = findRequestToken(next.text);
    if (token) return navigator.navigate('RequestLink', { token });
    edit({ ...next, submitted: true });
    const onSuccess = (payee: PayeeCheck) =>
      isDoubtful(payee) || lacksTown(payee) ? onStopped?.() : choose(payee, next);
    const to = parseInput(next).complete.unwrapOr(undefined);
    if (to) check.mutate({ body: { to } }, { onSuccess, onError: onStopped });
    else onStopped?.();
  }

  const needsTown = !!check.data && lacksTown(check.data);
  const doubt = check.data && !needsTown && isDoubtful(check.data) ? check.data : undefined;
  const problem = entry.submitted && complete.isErr() ? complete.error.message : undefined;
  const findError = (field: 'name' | 'town') =>
    normalisePayeeField(field, reading?.to[field]).match(
      () => undefined,
      ({ message }) => message,
    );

  return {
    text: entry.text,
    reading,
    doubt,
    checking: check.isPending,
    error: (reading ? undefined : problem) ?? check.error?.message,
    nameError: problem && findError('name'),
    townError: problem || needsTown ? findError('town') : undefined,
    setText(text: string) {
      // Keep a typed name and town while a digit is corrected, but clear them for a new payee.
      const isNew =
        !text.trim() || entry.prefill || parseInput({ text }).found.unwrapOr(null)?.to.name;
      edit(isNew ? { text } : { text, name: entry.name, town: entry.town });
    },
    setName: (name: string) => edit({ ...entry, name, submitted: false }),
    setTown: (town: string) => edit({ ...entry, town, submitted: false }),
    /** Text that arrived whole, from the clipboard. */
    paste: (text: string) => (readRecipient(text).isErr() ? submit : edit)({ text }),
    /** A link or a code, which needs no more typing. */
    follow: (text: string) => submit({ text }),
    pick: ({ to, ...prefill }: Prefill) =>
      submit({ text: describeRecipient(to), name: to.name, town: to.town, prefill }),
    correctName: (name: string) => submit({ ...entry, name }),
    submit: () => submit(entry),
    acceptDoubt: () => doubt && choose(doubt, entry),
  };
}

export type RecipientEntry = ReturnType<typeof useRecipient>;
