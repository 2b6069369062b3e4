import { Notice } from '~/components/ui/notice';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { type Finding, findTreatmentCautions } from '~/models/cautions';
import { useFindings } from '~/providers/queries';
import { formatOptionList } from '~/services/describe/options';

/** Quotes the findings in the file's own words, grouped by where the file says them. */
export function CautionNotice({
  subject,
  findings,
}: {
  subject: 'treatment' | 'routine';
  findings: Finding[];
}) {
  const localizer = useLocalizer();
  const { t } = localizer;
  if (findings.length === 0) return null;
  return (
    <Notice tone="caution" title={t(`cautions.${subject}.title`)} message={t(`cautions.${subject}.message`)}>
      {[...new Set(findings.map((finding) => finding.source))].map((source) => {
        const quotes = new Set(
          findings.filter((finding) => finding.source === source).map((finding) => finding.quote),
        );
        return (
          <Text key={source} color="caution">
            {t(`medical.sources.${source}`)}:{' '}
            <Text variant="label" color="caution">
              {formatOptionList(localizer, source, [...quotes])}
            </Text>
          </Text>
        );
      })}
    </Notice>
  );
}

export function TreatmentCautions({ clientId, treatment }: { clientId: string; treatment: string }) {
  return (
    <CautionNotice subject="treatment" findings={findTreatmentCautions(useFindings(clientId), treatment)} />
  );
}
