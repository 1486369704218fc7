/**
 * The extra items of the government form and the columns of its CSV. The column layout is not the
 * portal's own, which was not available. To follow another layout, change this file only.
 */
import type { Client, EditableFields, Part, Project, Sample, WorkType } from '@/domain/entities';
import { getTranslator } from '@/i18n/i18n';
import { formatLocation, formatMaterial } from '@/i18n/partLabels';

import { getMaterialCode } from './catalogue';

export type FormSection = 'works' | 'contractor' | 'orderer' | 'survey';

export type ItemFormat = 'name' | 'note' | 'date' | 'amount' | 'phone' | 'digits';

/** What decides whether an item is required. */
export interface SurveyFacts {
  workType: WorkType;
  hasAnalysis: boolean;
  hasAsbestos: boolean;
}

export interface PrefillSource {
  project: Project;
  client: Client | undefined;
  samples: Sample[];
}

export interface ExtraItem {
  section: FormSection;
  format: ItemFormat;
  /** The length of an item whose format is `digits`. */
  digitCount?: number;
  isRequired(facts: SurveyFacts): boolean;
  prefill?(source: PrefillSource): string | null | undefined;
}

const always = (): boolean => true;

/** By key in `GovReport.extra`. The labels are the i18n keys `government.field.<key>`. */
export const EXTRA_ITEMS = {
  workOutline: { section: 'works', format: 'note', isRequired: always },
  contractSum: {
    section: 'works',
    format: 'amount',
    isRequired: ({ workType }) => workType !== 'demolition',
  },
  workSupervisor: {
    section: 'works',
    format: 'name',
    isRequired: ({ hasAsbestos }) => hasAsbestos,
  },
  contractorAddress: { section: 'contractor', format: 'name', isRequired: always },
  contractorRepresentative: { section: 'contractor', format: 'name', isRequired: always },
  contractorPhone: { section: 'contractor', format: 'phone', isRequired: always },
  labourInsuranceNo: {
    section: 'contractor',
    format: 'digits',
    digitCount: 14,
    isRequired: always,
  },
  ordererName: {
    section: 'orderer',
    format: 'name',
    isRequired: always,
    prefill: ({ client }) => client?.name,
  },
  ordererAddress: {
    section: 'orderer',
    format: 'name',
    isRequired: always,
    prefill: ({ client }) => client?.address,
  },
  // A private owner has no representative.
  ordererRepresentative: { section: 'orderer', format: 'name', isRequired: () => false },
  surveyEndDate: {
    section: 'survey',
    format: 'date',
    isRequired: always,
    prefill: ({ project }) => project.surveyTo,
  },
  analystName: { section: 'survey', format: 'name', isRequired: ({ hasAnalysis }) => hasAnalysis },
  labName: {
    section: 'survey',
    format: 'name',
    isRequired: ({ hasAnalysis }) => hasAnalysis,
    prefill: ({ samples }) =>
      [...new Set(samples.flatMap(({ labName }) => labName ?? []))].join('、'),
  },
} as const satisfies Record<string, ExtraItem>;

export type ExtraKey = keyof typeof EXTRA_ITEMS;

export interface CsvRowSource {
  project: Project;
  form: EditableFields<'govReport'>;
  part: Part;
}

type CsvColumn = [
  header: string,
  getValue: (source: CsvRowSource) => string | number | null | undefined,
];

const t = getTranslator('ja');

/** In file order. The CSV is Japanese whatever the app's language is. */
export const CSV_COLUMNS: CsvColumn[] = [
  ['許可番号', ({ form }) => form.permitNo],
  ['工事の名称', ({ project }) => project.name],
  ['工事の場所', ({ project }) => project.siteAddress],
  ['工事の種類', ({ form }) => t(`workType.${form.workType}`)],
  ['工事の概要', ({ form }) => form.extra.workOutline],
  ['工事開始日', ({ form }) => form.workStart],
  ['工事終了日', ({ form }) => form.workEnd],
  ['請負金額（円）', ({ form }) => form.extra.contractSum],
  ['建築物の用途', ({ project }) => project.buildingUse],
  ['構造', ({ project }) => t(`structure.${project.structure}`)],
  ['延床面積（m2）', ({ project }) => project.floorAreaM2],
  ['新築工事の着工日', ({ project }) => project.constructionStart],
  ['竣工年', ({ project }) => project.yearBuilt],
  ['発注者の名称', ({ form }) => form.extra.ordererName],
  ['発注者の住所', ({ form }) => form.extra.ordererAddress],
  ['発注者の代表者', ({ form }) => form.extra.ordererRepresentative],
  ['元請業者の名称', ({ form }) => form.contractorName],
  ['法人番号', ({ form }) => form.contractorCorpNo],
  ['元請業者の住所', ({ form }) => form.extra.contractorAddress],
  ['元請業者の代表者', ({ form }) => form.extra.contractorRepresentative],
  ['元請業者の電話番号', ({ form }) => form.extra.contractorPhone],
  ['労働保険番号', ({ form }) => form.extra.labourInsuranceNo],
  ['石綿作業主任者', ({ form }) => form.extra.workSupervisor],
  ['事前調査の終了日', ({ form }) => form.extra.surveyEndDate],
  ['調査者の氏名', ({ form }) => form.surveyorName],
  ['調査者の資格者番号', ({ form }) => form.surveyorQualNo],
  ['分析者の氏名', ({ form }) => form.extra.analystName],
  ['分析機関', ({ form }) => form.extra.labName],
  ['部位番号', ({ part }) => part.partNumber],
  ['階', ({ part }) => part.floor],
  ['部屋', ({ part }) => part.room],
  ['部位', ({ part }) => formatLocation(t, part.location)],
  ['建材の種類', ({ part }) => t(`material.${getMaterialCode(part.materialCategory)}`)],
  ['建材名', ({ part }) => part.materialName ?? formatMaterial(t, part.materialCategory)],
  ['判定', ({ part }) => t(`judgement.${part.judgement}`)],
  ['判断根拠', ({ part }) => part.evidence && t(`evidence.${part.evidence}`)],
  ['レベル', ({ part }) => part.level],
  ['試料番号', ({ part }) => part.sampleId],
  ['数量', ({ part }) => part.quantity],
  ['単位', ({ part }) => part.quantityUnit && t(`quantityUnit.${part.quantityUnit}`)],
];

export function getCsvFileName(project: Project): string {
  return `石綿事前調査結果報告_${project.name}.csv`;
}
