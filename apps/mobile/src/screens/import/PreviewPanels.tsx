import {
  type ImportPreview,
  showCount,
  showImportProblem,
  showJobTimes,
  showPrice,
  showRowPlace,
  showSite,
} from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { ActionButton, AppText, ListRow, Notice, Panel } from "../../components";
import { useSession, useToday } from "../../hooks/useSession";
import { alreadyThereText, draftsWorth, showsMoneyToCrew } from "./wording";

const PROBLEMS_AT_FIRST = 5;

interface PreviewProps {
  preview: ImportPreview;
}

export function SummaryNotices({ preview }: PreviewProps): ReactElement {
  const { created, unpricedCount, columns } = preview;
  const lines = [
    unpricedCount > 0 && `${showCount(unpricedCount, "of them has", "of them have")} no price.`,
    alreadyThereText(preview),
  ].filter((line) => line !== false);
  const exposed = columns.filter(showsMoneyToCrew).map(({ heading }) => `"${heading}"`);
  return (
    <>
      <Notice tone="info" title={created > 0 ? draftsWorth(preview) : "No new jobs"} lines={lines} />
      {exposed.length > 0 && (
        <Notice
          tone="warning"
          title="Crew can read notes"
          lines={[
            `Money in ${exposed.join(" and ")} would go into them. You can leave it out under Columns.`,
          ]}
        />
      )}
    </>
  );
}

export function ProblemsPanel({ preview: { problems, badRows } }: PreviewProps): ReactElement | null {
  const [shown, setShown] = useState(PROBLEMS_AT_FIRST);
  if (badRows === 0) return null;
  return (
    <Panel title={`${showCount(badRows, "row has", "rows have")} a problem`}>
      <AppText variant="supporting">Fix the file and choose it again, or leave those rows out.</AppText>
      {problems.slice(0, shown).map((problem, index) => (
        <AppText key={index} tone="error">
          {showImportProblem(problem)}
        </AppText>
      ))}
      {problems.length > shown && (
        <ActionButton variant="outline" label="Show more problems" onPress={() => setShown(shown + 50)} />
      )}
    </Panel>
  );
}

export function FirstJobsPanel({ preview: { firstJobs } }: PreviewProps): ReactElement | null {
  const zone = useSession().company.timeZone;
  const today = useToday();
  if (firstJobs.length === 0) return null;
  return (
    <Panel title="The first drafts, as they will be saved" flush>
      {firstJobs.map(({ startAt, endAt, ...job }) => (
        <ListRow
          key={showRowPlace(job)}
          title={`${job.jobType} · ${showSite(job)}`}
          detail={[
            [job.client, job.clientRef, showPrice(job.quotedPrice)].filter(Boolean).join(" · "),
            startAt && endAt && showJobTimes({ startAt, endAt }, zone, today),
            job.notes && `Notes, which crew can read:\n${job.notes}`,
          ]
            .filter(Boolean)
            .join("\n")}
        />
      ))}
    </Panel>
  );
}

export function IgnoredRowsPanel({ preview: { ignoredRows } }: PreviewProps): ReactElement | null {
  if (ignoredRows.length === 0) return null;
  return (
    <Panel title="Skipped as titles or totals" flush>
      {ignoredRows.map((row) => (
        <ListRow key={showRowPlace(row)} title={showRowPlace(row)} detail={row.text} />
      ))}
    </Panel>
  );
}
