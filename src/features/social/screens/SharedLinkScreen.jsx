import { useEffect, useRef, useState } from 'react';

import {
  ContactRow,
  OrganizationRow,
  RecordPicker,
  showErrorToast,
  splitContactName,
} from '../../../components';
import {
  Banner,
  Card,
  createThemedStyles,
  ErrorState,
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  showToast,
  SkeletonList,
  Text,
} from '../../../design-system';
import { useHasPulled, useRecordWriter } from '../../../sync';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { formatLink, NETWORKS } from '../profiles/networks';
import { NetworkTile } from '../profiles/NetworkTile';
import { parseLink } from '../profiles/parseLink';
import { useLinkMatches } from '../profiles/queries';
import { addProfile, guessName, isOrganizationLink } from '../profiles/socialUrls';

/** Opens the relation that has the route's `url`, or offers to attach it or to create one. */
export function SharedLinkScreen({ navigation, route }) {
  const styles = useStyles();
  const { updateRecord } = useRecordWriter();
  const hasContacts = useHasPulled('contacts');
  const [pickedEntity, setPickedEntity] = useState(null);
  const isAttaching = useRef(false);
  const link = parseLink(route.params.url);
  const name = guessName(link);
  const query = useLinkMatches({ url: link.url, name }, { tracksReload: true });
  const matches = query.isFetching ? undefined : query.currentData;
  const onlyHolder = matches?.holders.length === 1 ? matches.holders[0] : null;

  useEffect(() => {
    if (onlyHolder) {
      const { entity, record } = onlyHolder;
      navigation.replace(RELATION_KINDS[entity].detailRoute, { id: record.id });
    }
  }, [navigation, onlyHolder]);

  // The record then holds the link, so the effect above opens it.
  async function attachLink({ entity, record }) {
    if (isAttaching.current) {
      return;
    }
    isAttaching.current = true;
    try {
      await updateRecord(entity, record, { socialUrls: addProfile(record.socialUrls, link) });
      showToast({ message: `Profile added to ${RELATION_KINDS[entity].getName(record)}` });
    } catch (error) {
      isAttaching.current = false;
      showErrorToast(error);
    }
  }

  function renderChoices() {
    if (query.error) {
      return <ErrorState compact message={query.error.message} onRetry={query.refetch} />;
    }
    if (!query.currentData || onlyHolder) {
      return <SkeletonList rowCount={3} />;
    }
    const { holders, namesakes } = query.currentData;
    if (holders.length > 0) {
      const openRelation = ({ entity, record }) =>
        navigation.replace(RELATION_KINDS[entity].detailRoute, { id: record.id });
      return <RelationSection title="Saved on" relations={holders} onPress={openRelation} />;
    }
    return (
      <>
        {hasContacts ? null : (
          <Banner message="Your relations are still downloading, so a match may be missing." />
        )}
        <RelationSection
          title="Is it one of these?"
          relations={namesakes}
          actionLabel="Attach"
          onPress={attachLink}
        />
        <NewLinkSections link={link} name={name} navigation={navigation} onPick={setPickedEntity} />
      </>
    );
  }

  return (
    <Screen>
      <Header title="Shared profile" />
      <ScreenScrollView>
        <Card style={styles.summary}>
          <NetworkTile network={link.network} size={56} />
          <Text variant="heading" align="center" numberOfLines={2}>
            {formatLink(link)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {NETWORKS[link.network].label}
          </Text>
        </Card>
        {renderChoices()}
      </ScreenScrollView>
      {pickedEntity ? (
        <RecordPicker
          visible
          entity={pickedEntity}
          onSelect={(record) => attachLink({ entity: pickedEntity, record })}
          onClose={() => setPickedEntity(null)}
        />
      ) : null}
    </Screen>
  );
}

function RelationSection({ title, relations, actionLabel, onPress }) {
  function renderRelation(relation) {
    const { entity, record } = relation;
    const rowProps = {
      trailing: actionLabel ? (
        <Text variant="captionStrong" color="primary">
          {actionLabel}
        </Text>
      ) : null,
      onPress: () => onPress(relation),
    };
    return entity === 'contacts' ? (
      <ContactRow key={record.id} contact={record} {...rowProps} />
    ) : (
      <OrganizationRow key={record.id} organization={record} {...rowProps} />
    );
  }

  return relations.length === 0 ? null : (
    <Section title={title}>
      <RowGroup>{relations.map(renderRelation)}</RowGroup>
    </Section>
  );
}

function NewLinkSections({ link, name, navigation, onPick }) {
  const socialUrls = addProfile({}, link);
  const sections = [
    {
      entity: 'contacts',
      title: 'A person',
      attachLabel: 'Attach to a contact',
      icon: 'account-plus-outline',
      createLabel: 'Create a contact',
      editorRoute: 'ContactEditor',
      initialValues: { ...splitContactName(name), socialUrls },
    },
    {
      entity: 'organizations',
      title: 'An organization',
      attachLabel: 'Attach to an organization',
      icon: 'domain-plus',
      createLabel: 'Create an organization',
      editorRoute: 'OrganizationEditor',
      initialValues: { name, socialUrls },
    },
  ];

  return (isOrganizationLink(link) ? sections.reverse() : sections).map((section) => (
    <Section key={section.entity} title={section.title}>
      <RowGroup>
        <ListRow
          icon="link-variant"
          tone="primary"
          title={section.attachLabel}
          showChevron
          onPress={() => onPick(section.entity)}
        />
        <ListRow
          icon={section.icon}
          tone="primary"
          title={section.createLabel}
          showChevron
          onPress={() =>
            navigation.replace(section.editorRoute, { initialValues: section.initialValues })
          }
        />
      </RowGroup>
    </Section>
  ));
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.xs },
}));
