import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RecordField } from '../../../components';
import { Banner, Button, Card, Section, Stack, Text } from '../../../design-system';
import { useAccount } from '../../../sync';
import { RECORD_TYPES } from '../linkFields';
import { useLinkValues } from '../queries';
import { buildLinkUrl } from '../urlTemplate';

/** Shows and opens the address that `link` gives for a real record. */
export function LinkTest({ link }) {
  const navigation = useNavigation();
  const { entity, label } = RECORD_TYPES[link.appliesTo];
  const definition = useAccount().entities.get(entity);
  const [chosenId, setChosenId] = useState(null);
  const { currentData: values } = useLinkValues({ appliesTo: link.appliesTo, id: chosenId });

  if (!values) {
    return values === null ? <Banner message={`${label} are needed to test this link.`} /> : null;
  }
  const { url, error } = buildLinkUrl(link, values);

  return (
    <Section title="Test">
      <Card>
        <Stack>
          {entity === 'sales' ? (
            <Text variant="bodyStrong">{definition.getTitle(values)}</Text>
          ) : (
            <RecordField
              entity={entity}
              label="Test with"
              value={values.id}
              onChange={setChosenId}
            />
          )}
          <Text selectable variant="caption" color={error ? 'warning' : 'textSecondary'}>
            {error ?? url}
          </Text>
          <Button
            title="Open test"
            icon="open-in-new"
            variant="secondary"
            disabled={Boolean(error)}
            onPress={() => navigation.navigate('WebPage', { url, title: link.name || 'Test' })}
          />
        </Stack>
      </Card>
    </Section>
  );
}
