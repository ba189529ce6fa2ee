import { ReportScrollView } from '../../sales';

/** Calls `children(data)` once `query` has data, and shows its other states until then. */
export function ReportBody({ query, children }) {
  return (
    <ReportScrollView
      query={query}
      offlineMessage="This report needs a connection the first time. After that, its last figures stay on your phone."
    >
      {children}
    </ReportScrollView>
  );
}
