import { StyleSheet } from 'react-native';

import { OfflineBanner, RecordFallback, UnsyncedMarker } from '../../../components';
import {
  Badge,
  Button,
  Card,
  Header,
  Inline,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  Stack,
  Text,
} from '../../../design-system';
import { useRecord } from '../../../sync';
import { formatDate, joinParts } from '../../../utils/format';
import { ProposalActions } from '../components/proposal/ProposalActions';
import { ProposalFooter } from '../components/proposal/ProposalFooter';
import { formatExactMoney, LineRow, LineTotals } from '../components/proposal/ProposalLines';
import { useProposalPdf } from '../components/proposal/useProposalPdf';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { useToday } from '../hooks/useToday';
import { useProposals, useSaleRow } from '../queries/saleDetail';
import { formatProposalNumber, getProposalBadge, VALIDITY_DAYS } from '../rules/proposals';
import { isOpenStage } from '../rules/stages';

export function ProposalDetailScreen({ route }) {
  const proposalQuery = useRecord('proposals', route.params.id);
  const proposal = proposalQuery.data;
  const saleQuery = useSaleRow(proposal?.saleId, { skip: !proposal });

  return proposal && saleQuery.currentData ? (
    <ProposalDetail proposal={proposal} sale={saleQuery.currentData} />
  ) : (
    <RecordFallback
      entity="proposals"
      query={proposal ? saleQuery : proposalQuery}
      title="Proposal"
      noun="proposal"
    />
  );
}

function ProposalDetail({ proposal, sale }) {
  const pdf = useProposalPdf(proposal, sale);
  const versions = useProposals(sale.id).data ?? [];
  const isEditor = useSalesPermissions().canEdit(sale);
  const canAdvance = isEditor && isOpenStage(sale.stage) && proposal.status !== 'superseded';

  return (
    <Screen>
      <Header
        title="Proposal"
        subtitle={formatProposalNumber(proposal)}
        actions={
          <ProposalActions
            proposal={proposal}
            versions={versions}
            sale={sale}
            pdf={pdf}
            isEditor={isEditor}
          />
        }
      />
      <ScreenScrollView>
        <OfflineBanner />
        <SummaryCard proposal={proposal} sale={sale} pdf={pdf} />
        <Section title="Lines">
          <RowGroup>
            {proposal.lines.map((line, index) => (
              <LineRow
                key={index}
                line={line}
                currency={proposal.currency}
                detail={line.description}
              />
            ))}
            <LineTotals lines={proposal.lines} currency={proposal.currency} />
          </RowGroup>
        </Section>
        <TextSection title="Introduction" text={proposal.introduction} />
        <TextSection title="Terms" text={proposal.terms} />
      </ScreenScrollView>
      {canAdvance ? (
        <ProposalFooter proposal={proposal} versions={versions} sale={sale} pdf={pdf} />
      ) : null}
    </Screen>
  );
}

function describeDates({ sentAt, validUntil }) {
  return joinParts(
    sentAt && `Sent ${formatDate(sentAt)}`,
    validUntil
      ? `Valid until ${formatDate(validUntil)}`
      : `Valid for ${VALIDITY_DAYS} days once sent`,
  );
}

function SummaryCard({ proposal, sale, pdf }) {
  const badge = getProposalBadge(proposal, useToday());
  const renderPdfButton = (action, title, icon) => (
    <Button
      title={title}
      icon={icon}
      variant="secondary"
      size="small"
      disabled={!pdf.canOpen}
      loading={pdf.busyAction === action}
      onPress={() => pdf.runAction(action)}
      style={styles.fill}
    />
  );

  return (
    <Card>
      <Stack gap="xs">
        <Inline>
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.fill}>
            {joinParts(sale.title, sale.organizationName)}
          </Text>
          <UnsyncedMarker id={proposal.id} />
          <Badge {...badge} />
        </Inline>
        <Inline wrap align="baseline">
          <Text variant="title">{formatExactMoney(proposal.subtotal, proposal.currency)}</Text>
          <Text variant="caption" color="textSecondary">
            before tax
          </Text>
        </Inline>
        <Text variant="caption" color="textSecondary">
          {describeDates(proposal)}
        </Text>
        <Inline style={styles.buttons}>
          {renderPdfButton('open', 'View PDF', 'file-eye-outline')}
          {renderPdfButton('share', 'Share', 'share-variant-outline')}
        </Inline>
        {pdf.canOpen ? null : (
          <Text variant="caption" color="textTertiary" align="center">
            The PDF is available when you’re online and in sync.
          </Text>
        )}
      </Stack>
    </Card>
  );
}

function TextSection({ title, text }) {
  return text ? (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  ) : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, buttons: { marginTop: 8 } });
