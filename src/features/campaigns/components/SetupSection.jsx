import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow, RowGroup, Section } from '../../../design-system';
import { useRecord } from '../../../sync';
import { formatDateTime, joinParts } from '../../../utils/format';
import { useCanRunCampaigns } from '../hooks';
import { canEditMembers } from '../statuses';

export function SetupSection({ campaign }) {
  const navigation = useNavigation();
  const canRun = useCanRunCampaigns();
  const { currentData: savedQuery } = useRecord('queries', campaign.queryId);
  const { currentData: template } = useRecord('templates', campaign.templateId);
  const { currentData: owner } = useRecord('users', campaign.ownerId);
  const { id, queryId, templateId } = campaign;
  const hasStarted = campaign.launchedAt && campaign.mailingStatus !== 'scheduled';

  const openEditor =
    canRun && canEditMembers(campaign)
      ? () => navigation.navigate('CampaignEditor', { id })
      : undefined;
  const openQuery = savedQuery
    ? () => navigation.push('QueryResults', { id: queryId })
    : openEditor;
  const openMail = templateId ? () => navigation.navigate('CampaignPreview', { id }) : openEditor;

  return (
    <Section title="Details">
      <RowGroup>
        <ListRow
          icon="filter-variant"
          tone="info"
          title={queryId ? (savedQuery?.name ?? 'A private or deleted query') : 'No query'}
          subtitle={queryId ? 'Query' : 'Members are added by hand'}
          showChevron={Boolean(openQuery)}
          onPress={openQuery}
        />
        <ListRow
          icon="email-outline"
          tone="primary"
          title={templateId ? (template?.name ?? 'A private or deleted template') : 'No e-mail'}
          subtitle={
            templateId
              ? joinParts('E-mail', hasStarted ? formatDateTime(campaign.sendAt) : 'Preview')
              : 'Members are approached in person'
          }
          showChevron={Boolean(openMail)}
          onPress={openMail}
        />
        {owner ? (
          <ListRow
            leading={<Avatar id={owner.id} name={owner.name} />}
            title={owner.name}
            subtitle="Owner"
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
