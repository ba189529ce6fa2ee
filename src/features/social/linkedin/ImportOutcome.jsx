import { useNavigation } from '@react-navigation/native';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  Header,
  Inline,
  ProgressBar,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StatCard,
} from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { formatCount, formatNumber } from '../../../utils/format';

/** The progress, the failure or the result of a run of useLinkedInImport. */
export function ImportOutcome({ run: { request, sentCount, totals, errorMessage }, onRetry }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const totalCount = request.choices.length;
  const progressText = `${formatNumber(sentCount)} of ${formatNumber(totalCount)} done.`;
  const isFinished = sentCount === totalCount;

  function renderContent() {
    if (errorMessage) {
      return (
        <ErrorState
          title="The import stopped"
          message={`${progressText} ${errorMessage}`}
          onRetry={onRetry}
        />
      );
    }
    if (isFinished) {
      return <ImportTotals totals={totals} />;
    }
    return (
      <>
        <EmptyState
          compact
          icon="linkedin"
          tone="info"
          title="Importing"
          message={`${progressText} You can go on using Entente.`}
        />
        <ProgressBar label="Import progress" progress={sentCount / totalCount} />
      </>
    );
  }

  return (
    <Screen>
      <Header title="Import from LinkedIn" />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
      {isFinished ? (
        <ScreenFooter>
          {totals.suggestionCount > 0 ? (
            <Button
              title="Review job changes"
              onPress={() => navigation.replace('JobChanges', { userId: user.id })}
            />
          ) : null}
          <Button
            title="Done"
            variant={totals.suggestionCount > 0 ? 'neutral' : 'primary'}
            onPress={() => navigation.goBack()}
          />
        </ScreenFooter>
      ) : null}
    </Screen>
  );
}

function ImportTotals({ totals }) {
  const { acquaintanceCount, contactCount, organizationCount, suggestionCount, skippedCount } =
    totals;
  const hasChanges = acquaintanceCount + suggestionCount > 0;

  return (
    <>
      <EmptyState
        compact
        icon="check"
        tone="success"
        title={hasChanges ? 'Import finished' : 'Everything was up to date'}
        message="Import a fresh export in a few months to see who has changed jobs."
      />
      <Inline align="stretch">
        <StatCard
          icon="account-check-outline"
          tone="success"
          value={formatNumber(acquaintanceCount)}
          label="Now known by you"
        />
        <StatCard
          icon="briefcase-arrow-left-right-outline"
          tone="info"
          value={formatNumber(suggestionCount)}
          label="Job changes"
        />
      </Inline>
      <Inline align="stretch">
        <StatCard
          icon="account-plus-outline"
          value={formatNumber(contactCount)}
          label="New contacts"
        />
        <StatCard
          icon="domain-plus"
          value={formatNumber(organizationCount)}
          label="New organizations"
        />
      </Inline>
      {skippedCount > 0 ? (
        <Banner
          tone="warning"
          message={`Skipped ${formatCount(skippedCount, 'contact')} that someone deleted during your review.`}
        />
      ) : null}
    </>
  );
}
