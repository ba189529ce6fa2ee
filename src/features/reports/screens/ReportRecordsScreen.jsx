import { useNavigation } from '@react-navigation/native';

import { OfflineBanner, PagedList } from '../../../components';
import {
  Avatar,
  Badge,
  EmptyState,
  Header,
  IconTile,
  ListRow,
  Screen,
} from '../../../design-system';
import { formatDate } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { useReportRecords } from '../queries';
import { SERIES_BY_SUBJECT } from '../series';
import { useActivitySeries } from '../useActivitySeries';

/** The records behind a count. Route parameters: `title`, `subtitle` and the `source` to list. */
export function ReportRecordsScreen({ route }) {
  const { title, subtitle, source } = route.params;
  const query = useReportRecords(source);
  const getActivitySeries = useActivitySeries();
  const getSeries = ({ entity, series }) =>
    entity === 'activity'
      ? getActivitySeries(series)
      : SERIES_BY_SUBJECT[source.subject]?.find(({ key }) => key === series);

  return (
    <Screen>
      <Header title={title} subtitle={subtitle} />
      <PagedList
        query={query}
        header={<OfflineBanner />}
        getSectionTitle={({ date }) => (date ? formatDate(date) : null)}
        renderRow={(record) => <RecordRow record={record} series={getSeries(record)} />}
        emptyState={
          <EmptyState
            icon="chart-box-outline"
            tone="neutral"
            title="Nothing here"
            message="Nothing counts towards this figure. Try another period or owner."
          />
        }
      />
    </Screen>
  );
}

function RecordRow({ record: { entity, recordId, title, subtitle }, series }) {
  const navigation = useNavigation();
  const detailRoute = entity === 'activity' ? 'ActivityDetail' : RECORD_KINDS[entity].detailRoute;
  const tile = { activity: series, sale: RECORD_KINDS.sale }[entity];

  return (
    <ListRow
      leading={
        tile ? (
          <IconTile icon={tile.icon} tone={tile.tone} />
        ) : (
          <Avatar id={recordId} name={title} shape={entity === 'org' ? 'square' : 'circle'} />
        )
      }
      title={title}
      subtitle={subtitle}
      trailing={series?.badge ? <Badge label={series.badge} tone={series.tone} /> : null}
      onPress={() => navigation.push(detailRoute, { id: recordId })}
    />
  );
}
