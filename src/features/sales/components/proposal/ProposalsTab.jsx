import { useNavigation } from '@react-navigation/native';

import { DetailList, UnsyncedMarker } from '../../../../components';
import { Badge, Button, EmptyState, Inline, ListRow, useTheme } from '../../../../design-system';
import { formatDayMonth, joinParts } from '../../../../utils/format';
import { formatMoney } from '../../../../utils/moneyFormat';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';
import { useToday } from '../../hooks/useToday';
import { useProposals } from '../../queries/saleDetail';
import { formatProposalTitle, getProposalBadge } from '../../rules/proposals';
import { isOpenStage } from '../../rules/stages';

export function ProposalsTab({ sale }) {
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const today = useToday();
  const query = useProposals(sale.id);
  const canWrite = useSalesPermissions().canEdit(sale) && isOpenStage(sale.stage);
  const latestVersion = query.data?.[0];
  const openEditor = () => navigation.navigate('ProposalEditor', { saleId: sale.id });

  return (
    <DetailList
      query={query}
      entity="proposals"
      renderRow={(proposal) => {
        const badge = getProposalBadge(proposal, today);
        return (
          <ListRow
            icon="file-document-outline"
            tone={badge.tone}
            title={formatProposalTitle(proposal)}
            titleLines={2}
            subtitle={joinParts(
              formatMoney(proposal.subtotal, proposal.currency),
              proposal.sentAt && `Sent ${formatDayMonth(proposal.sentAt)}`,
            )}
            muted={proposal.status === 'superseded'}
            trailing={
              <Inline gap="xs">
                <UnsyncedMarker id={proposal.id} />
                <Badge {...badge} />
              </Inline>
            }
            onPress={() => navigation.push('ProposalDetail', { id: proposal.id })}
          />
        );
      }}
      footer={
        canWrite && latestVersion && latestVersion.status !== 'draft' ? (
          <Button
            title="New version"
            icon="plus"
            variant="secondary"
            onPress={openEditor}
            style={{ marginTop: spacing.md }}
          />
        ) : null
      }
      emptyState={
        <EmptyState
          compact
          icon="file-document-edit-outline"
          title="No proposal yet"
          message="A proposal turns products and prices into a PDF for the customer."
          actionLabel={canWrite ? 'Write a proposal' : undefined}
          actionIcon="plus"
          onAction={openEditor}
        />
      }
    />
  );
}
