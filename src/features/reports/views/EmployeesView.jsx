import { useState } from 'react';

import { DateField } from '../../../components';
import { createThemedStyles } from '../../../design-system';
import { useRecord } from '../../../sync';
import { formatDate, getToday, joinParts } from '../../../utils/format';
import { RankingCard } from '../components/RankingCard';
import { ReportBody } from '../components/ReportBody';
import { useGroupLabel } from '../useGroupLabel';
import { useSubjectReport } from '../useSubjectReport';

const ORGANIZATION_FIELD = { type: 'organization' };

/** Counts on one report date, so it takes only the owner from `scope`. */
export function EmployeesView({ scope }) {
  const styles = useStyles();
  const [reportDate, setReportDate] = useState(getToday);
  const { ownerId } = scope.params;
  const ownerName = useRecord('users', ownerId).data?.name ?? 'Team';
  const description = joinParts(`Employed on ${formatDate(reportDate)}`, ownerName);
  const { query, openRecords } = useSubjectReport('employees', {
    params: { from: reportDate, to: reportDate, ownerId },
    description,
  });
  const getLabel = useGroupLabel(
    ORGANIZATION_FIELD,
    query.currentData?.cells.map(({ group }) => group) ?? [],
  );

  return (
    <>
      <DateField
        label="Report date"
        value={reportDate}
        onChange={setReportDate}
        style={styles.date}
      />
      <ReportBody query={query}>
        {({ cells, cellCount }) => (
          <RankingCard
            title="Contacts per organization"
            subtitle={description}
            headers={['Organization', 'Contacts']}
            groups={cells.map(({ group, count }) => ({
              key: group,
              label: getLabel(group),
              count,
            }))}
            groupCount={cellCount}
            emptyMessage={cells.length === 0 ? 'No contact had a job on this date.' : null}
            onPressGroup={({ key, label }) => openRecords(label, { group: key })}
          />
        )}
      </ReportBody>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  date: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
}));
