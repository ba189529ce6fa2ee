import { ListRow } from '../../../design-system';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { useCriteriaDescriptions } from '../useCriteriaDescriptions';

export function QueryRow({ query, ...rowProps }) {
  const { icon, tone, entity } = RECORD_KINDS[query.entity];
  const descriptions = useCriteriaDescriptions(query);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={query.name}
      subtitle={descriptions.join(' · ') || `All ${entity}`}
      subtitleLines={2}
      {...rowProps}
    />
  );
}
