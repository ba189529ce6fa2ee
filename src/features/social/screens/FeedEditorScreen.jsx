import { useWatch } from 'react-hook-form';

import { FormScreen, FormTextField, RecordFallback, useEditorForm } from '../../../components';
import { Field, OptionRow, RowGroup, showToast } from '../../../design-system';
import { useRecord, useRecordWriter } from '../../../sync';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { useFeeds } from '../feeds/queries';
import { createFeedSchema, listFollowableLinks } from '../feeds/schema';
import { formatLink, NETWORKS } from '../profiles/networks';
import { NetworkTile } from '../profiles/NetworkTile';
import { parseLink } from '../profiles/parseLink';

const TITLE = 'Follow a feed';

/** Route parameters: `entity` and `id` of the relation. */
export function FeedEditorScreen({ route }) {
  const { entity, id } = route.params;
  const recordQuery = useRecord(entity, id);
  const feedsQuery = useFeeds({ relationIds: [id] });

  if (!recordQuery.data || !feedsQuery.data) {
    const query = recordQuery.data ? feedsQuery : recordQuery;
    return (
      <RecordFallback
        entity={entity}
        noun={RELATION_KINDS[entity].noun}
        title={TITLE}
        query={query}
      />
    );
  }
  return <FeedForm entity={entity} record={recordQuery.data} feeds={feedsQuery.items} />;
}

function FeedForm({ entity, record, feeds }) {
  const { createRecord } = useRecordWriter();
  const { idField, getName } = RELATION_KINDS[entity];
  const links = listFollowableLinks(record, feeds);
  const form = useEditorForm({
    schema: createFeedSchema(feeds),
    defaultValues: { url: links[0]?.url ?? '' },
  });
  const url = useWatch({ control: form.control, name: 'url' });

  async function submitFeed(values) {
    await createRecord('feeds', { [idField]: record.id, url: parseLink(values.url).url });
    showToast({ message: 'Feed followed' });
    return true;
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={getName(record)}
      form={form}
      submitLabel="Follow"
      submitIcon="rss"
      onSubmit={submitFeed}
    >
      {links.length > 0 ? (
        <Field label="From their details">
          <RowGroup>
            {links.map((link) => (
              <OptionRow
                key={link.url}
                leading={<NetworkTile network={link.network} />}
                title={formatLink(link)}
                subtitle={NETWORKS[link.network].label}
                titleLines={1}
                checked={link.url === url}
                onPress={() =>
                  form.setValue('url', link.url, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </RowGroup>
        </Field>
      ) : null}
      <FormTextField
        name="url"
        label="Address"
        type="url"
        icon="link-variant"
        hint="A website, an RSS or Atom feed, or a profile on Mastodon, Bluesky, YouTube or GitHub. Your whole team sees the posts."
        isLast
      />
    </FormScreen>
  );
}
