import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { Text } from '@/components/shared/Text';
import type { Issue } from '@/domain/governmentIssues';
import { countJudgements, hasAsbestos, isUndetermined } from '@/domain/results';
import { sizes, spacing } from '@/theme/theme';

import type { GovernmentForm } from '../hooks/useGovernmentForm';
import { IssueList } from './IssueList';

/** More would push the form off a phone's screen. */
const MAX_LISTED_ISSUE_COUNT = 3;

/** The validation list, or what the CSV will hold once the list is empty. */
export function ExportStatus({ form }: { form: GovernmentForm }) {
  const { t } = useTranslation();
  const { issues, parts, scroller, setIsIssueSheetOpen } = form;

  if (issues.length === 0) {
    const count = parts.filter(hasAsbestos).length;
    if (count === 0 && parts.some(isUndetermined)) {
      const message = t('government.undeterminedMessage', { ...countJudgements(parts) });
      return <Notice title={t('government.undeterminedTitle')} message={message} />;
    }
    return count > 0 ? (
      <Notice
        tone="success"
        icon="check-circle"
        title={t('government.readyTitle')}
        message={t('government.readyMessage', { count })}
      />
    ) : (
      <Notice
        tone="accent"
        icon="info"
        title={t('government.noRowsTitle')}
        message={t('government.noRowsMessage')}
      />
    );
  }

  function showField({ name }: Issue): void {
    setIsIssueSheetOpen(false);
    scroller.scrollToFields([name]);
  }

  const title = t('government.issuesTitle', { count: issues.length });
  const isTruncated = issues.length > MAX_LISTED_ISSUE_COUNT;
  return (
    <Card isList>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      <IssueList
        issues={issues.slice(0, MAX_LISTED_ISSUE_COUNT - (isTruncated ? 1 : 0))}
        onSelect={showField}
      />
      {isTruncated && (
        <Button
          isCompact
          variant="link"
          label={t('government.showAllIssues', { count: issues.length })}
          onPress={() => setIsIssueSheetOpen(true)}
          style={styles.showAll}
        />
      )}
      {form.isIssueSheetOpen && (
        <Sheet title={title} layout="rows" onClose={() => setIsIssueSheetOpen(false)}>
          <IssueList issues={issues} onSelect={showField} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  // As tall as the row that it replaces, so that the form below does not move.
  showAll: { minHeight: sizes.touchTarget },
});
