import { Badge, Card, Inline, Section, Text } from '../../../design-system';
import { formatCount } from '../../../utils/format';

// By the server's table name: the icon, the noun, and an irregular plural.
const MOVED_KINDS = {
  employments: ['briefcase-outline', 'employment'],
  activities: ['calendar-check-outline', 'activity', 'activities'],
  sales: ['chart-timeline-variant', 'sale'],
  sale_participants: ['account-star-outline', 'role in a sale', 'roles in sales'],
  correspondence: ['email-outline', 'message'],
  documents: ['file-document-outline', 'document'],
  connections: ['graph-outline', 'connection'],
  favours: ['gift-outline', 'favour'],
  acquaintances: ['account-group-outline', 'colleague who knows them', 'colleagues who know them'],
  feeds: ['rss', 'feed'],
  organizations: ['sitemap-outline', 'subsidiary', 'subsidiaries'],
};

export function MergeMoves({ moveCounts }) {
  const movedKinds = Object.entries(MOVED_KINDS).filter(([tableName]) => moveCounts[tableName]);

  return (
    <Section title="Moves along">
      <Card>
        {movedKinds.length > 0 ? (
          <Inline wrap>
            {movedKinds.map(([tableName, [icon, ...nouns]]) => (
              <Badge
                key={tableName}
                icon={icon}
                tone="primary"
                label={formatCount(moveCounts[tableName], ...nouns)}
              />
            ))}
          </Inline>
        ) : (
          <Text color="textSecondary">No activities, sales, mail or documents to move.</Text>
        )}
      </Card>
    </Section>
  );
}
