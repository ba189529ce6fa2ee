import { Chip, ChipRow } from '../../design-system';
import { useCurrentUser } from '../../sync';

/** Chooses between the user's own relations, as that user's id, and everyone's, as null. */
export function ScopeChips({ userId, onChange }) {
  const user = useCurrentUser();

  return (
    <ChipRow bleed>
      <Chip label="My relations" selected={userId !== null} onPress={() => onChange(user.id)} />
      <Chip label="Everyone’s" selected={userId === null} onPress={() => onChange(null)} />
    </ChipRow>
  );
}
