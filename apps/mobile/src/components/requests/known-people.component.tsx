import { Chip, ChipRow } from '@/components/shared/chip.component';
import { usePayees } from '@/hooks/send/usePayees';

interface Props {
  except?: (string | undefined)[];
  onPick: (person: { handle: string; name: string }) => void;
}

/** The Florin users among the saved and recent payees, so that nobody has to recall a handle. */
export function KnownPeople({ except = [], onPick }: Props) {
  const people = (usePayees().data?.items ?? []).flatMap(({ to: { handle }, name }) =>
    handle && !except.includes(handle) ? [{ handle, name }] : [],
  );
  if (people.length === 0) return null;
  return (
    <ChipRow>
      {people.map(person => (
        <Chip
          key={person.handle}
          label={`${person.name} @${person.handle}`}
          onPress={() => onPick(person)}
        />
      ))}
    </ChipRow>
  );
}
