import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { formatDateTime } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import type { NewsItem, TextBlock } from '../../types/observatory';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { AlertLevelBadge } from './AlertLevelBadge';

function ArticleBlock({ kind, spans }: TextBlock): ReactElement {
  const openWebPage = useOpenWebPage();
  if (kind === 'heading') {
    return (
      <AppText preset="heading" role="heading" style={styles.heading}>
        {spans.map(({ text }) => text).join('')}
      </AppText>
    );
  }
  return (
    <View style={styles.block}>
      {kind === 'listItem' && (
        <AppText aria-hidden color="textTertiary" style={styles.prose}>
          •
        </AppText>
      )}
      <AppText selectable style={[styles.prose, styles.blockText]}>
        {spans.map(({ text, isBold, url }, spanIndex) => (
          <AppText
            key={spanIndex}
            preset={isBold ? 'bodyStrong' : 'body'}
            style={[styles.prose, url !== undefined && styles.link]}
            {...(url !== undefined && {
              color: 'accent',
              role: 'link',
              onPress: () => openWebPage(url),
            })}
          >
            {text}
          </AppText>
        ))}
      </AppText>
    </View>
  );
}

/** A whole notice as native text. */
export function NoticeArticle({ item }: { item: NewsItem }): ReactElement {
  const openWebPage = useOpenWebPage();
  return (
    <View role="article" style={styles.article}>
      <View style={styles.titles}>
        <AppText preset="title" role="heading">
          {item.title}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          USGS Hawaiian Volcano Observatory{'\n'}
          {formatDateTime(item.published)}
        </AppText>
      </View>
      <Card>
        {item.alertLevel !== null && (
          <View style={styles.levels}>
            <AlertLevelBadge alertLevel={item.alertLevel} />
            {item.colorCode !== null && (
              <AppText preset="caption" color="textSecondary">
                Aviation code {item.colorCode}
              </AppText>
            )}
          </View>
        )}
        <AppText selectable preset="bodyStrong" style={styles.prose}>
          {item.synopsis}
        </AppText>
      </Card>
      {item.body.map((block, blockIndex) => (
        <ArticleBlock key={blockIndex} {...block} />
      ))}
      <Button
        variant="secondary"
        label="Read the original at USGS"
        icon={ExternalLink}
        onPress={() => openWebPage(item.url)}
        style={styles.heading}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.md },
  titles: { gap: SPACING.xs },
  levels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  heading: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  block: { flexDirection: 'row', gap: SPACING.sm },
  blockText: { flex: 1 },
  prose: { lineHeight: 23 },
  link: { textDecorationLine: 'underline' },
});
