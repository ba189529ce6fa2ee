import { Badge, RowGroup, Section } from '../../../design-system';
import { describeBalance, isBalanceEmpty } from '../balance';
import { useFavourBalance, useFavours } from '../queries';
import { FavourRow } from './FavourRow';

const ROW_COUNT = 2;

export function BriefFavoursSection({ activity }) {
  const scope = { contactId: activity.contactId };
  const options = { skip: !activity.contactId };
  const { items } = useFavours(scope, options);
  const { data: balance } = useFavourBalance(scope, options);

  return isBalanceEmpty(balance) ? null : (
    <Section title="Favours" trailing={<Badge label={describeBalance(balance)} tone="info" />}>
      <RowGroup>
        {items.slice(0, ROW_COUNT).map((favour) => (
          <FavourRow key={favour.id} favour={favour} />
        ))}
      </RowGroup>
    </Section>
  );
}
