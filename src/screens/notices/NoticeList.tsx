import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet } from 'react-native';
import { Banner, ListCard, Row, TextTile, Typography } from '../../components';
import type { SiteRevision } from '../../services/sites/siteQueries';
import { spacing } from '../../themes';

/** A site's notices as a worker reads them: the pinned ones, then the others numbered. */
export function NoticeList({ notices }: Pick<SiteRevision, 'notices'>) {
  const pinnedNotices = notices.filter(notice => notice.pinned);
  const numberedNotices = notices.filter(notice => !notice.pinned);
  return (
    <>
      {pinnedNotices.map(({ id, text }) => (
        <Banner key={id} tone="warning" icon={Pin} message={text} />
      ))}
      <ListCard>
        {numberedNotices.map(({ id, text }, index) => (
          <Row key={id} gap="md" style={styles.row}>
            <TextTile text={String(index + 1)} />
            <Typography>{text}</Typography>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
