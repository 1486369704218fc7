import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import type { Project } from '@/domain/entities';
import { isCompanyMember } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecord } from '@/hooks/useRecord';
import { formatDate, formatNumber, preventLineBreaks } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { listCompanies } from '@/repositories/directory';
import { spacing } from '@/theme/theme';

type Fact = [label: string, value: string | null | undefined];

export function ProjectFacts({ project, hasStatus }: { project: Project; hasStatus: boolean }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { user } = useAccount();
  const client = useRecord('client', project.clientId);
  const companies = useLiveQuery(['company'], listCompanies, []);
  const partnerNames = companies
    .filter(({ id }) => project.partnerCompanyIds.includes(id))
    .map(({ name }) => name);

  const facts: Fact[] = [
    [t('projectField.name'), project.name],
    [t('projectField.status'), hasStatus ? t(`projectStatus.${project.status}`) : null],
    [t('projectField.clientId'), client?.name],
    [t('clientField.contactName'), client?.contactName],
    [t('clientField.phone'), client?.phone],
    [t('projectField.siteAddress'), project.siteAddress],
    [t('projectField.buildingUse'), project.buildingUse],
    [t('projectField.structure'), t(`structure.${project.structure}`)],
    [t('projectField.floorAreaM2'), formatNumber(language, project.floorAreaM2)],
    [t('projectField.yearBuilt'), String(project.yearBuilt)],
    [t('projectField.constructionStart'), formatDate(language, project.constructionStart)],
    [
      t('projects.surveyPeriod'),
      t('projects.period', {
        from: preventLineBreaks(formatDate(language, project.surveyFrom)),
        to: project.surveyTo ? preventLineBreaks(formatDate(language, project.surveyTo)) : '',
      }),
    ],
    [
      t('projectField.partnerCompanyIds'),
      isCompanyMember(user) ? partnerNames.join('\n') || t('projects.none') : null,
    ],
  ];

  return (
    <Card isList>
      {facts
        .filter(([, value]) => value)
        .map(([label, value], index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <View style={styles.row}>
              <Text variant="label" style={styles.label}>
                {label}
              </Text>
              <Text selectable style={styles.value}>
                {value}
              </Text>
            </View>
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flex: 2 },
  value: { flex: 3 },
});
