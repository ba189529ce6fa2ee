import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../../api';
import {
  EmptyState,
  ErrorState,
  Header,
  Screen,
  ScreenScrollView,
  SkeletonList,
} from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAccount, useCurrentUser, useIsOnline } from '../../../sync';
import { Composer } from './Composer';
import { loadDraft } from './loadDraft';

/**
 * Route parameters: a `draftId`; or the `parentId` and `mode` of a response; or for a new mail any
 * of `contactId`, `organizationId`, `saleId`, `to`, `subject`, `body` (HTML) and `documentIds`.
 */
export function MailComposeScreen({ route }) {
  const { createUuid } = usePlatform();
  const context = {
    account: useAccount(),
    user: useCurrentUser(),
    isOnline: useIsOnline(),
    createUuid,
  };
  // The draft is built once, from the state in which the screen opened.
  const [draftPromise] = useState(() => loadDraft(context, route.params ?? {}));
  const [result, setResult] = useState(null);

  useEffect(() => {
    draftPromise.then(
      (draft) => setResult({ draft }),
      (error) => setResult({ error }),
    );
  }, [draftPromise]);

  if (result?.draft) {
    return <Composer initialDraft={result.draft} />;
  }

  function renderState() {
    if (!result) {
      return <SkeletonList rowCount={3} />;
    }
    return result.error ? (
      <ErrorState message={getErrorMessage(result.error)} />
    ) : (
      <EmptyState
        icon="email-check-outline"
        tone="neutral"
        title="This draft is gone"
        message="It has been sent or discarded."
      />
    );
  }

  return (
    <Screen>
      <Header title="New e-mail" />
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}
