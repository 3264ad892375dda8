import { type ReactElement, useState } from "react";

import { jobRecordPath } from "../../../api/reports";
import {
  ActionButton,
  afterSheetCloses,
  AppText,
  Notice,
  ShareProgress,
  Sheet,
  TickRow,
} from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import { useFileShare } from "../../../hooks/useFileShare";
import type { ShownSheet } from "../../../hooks/useJobs";
import { PDF } from "../../../platform/file-types";
import { jobHeading } from "../wording";

/** The job's record as a PDF, for a claim or a dispute. */
export function ShareRecord({ job }: { job: ShownSheet }): ReactElement {
  const online = useOnline();
  const share = useFileShare();
  const [isOpen, setOpen] = useState(false);
  const [prices, setPrices] = useState(false);
  const hasUnsent = [job, job.signOff, ...job.measurements, ...job.photos].some((item) => item?.sync);

  const open = (): void => {
    setPrices(false);
    setOpen(true);
  };
  const send = (): void =>
    afterSheetCloses(() => {
      setOpen(false);
      share.start({ path: jobRecordPath(job.id, prices), name: `record-${job.ref}.pdf`, type: PDF });
    });

  return (
    <>
      <ActionButton variant="outline" icon="share" label="Share record" busy={share.busy} onPress={open} />
      <ShareProgress share={share} />
      {isOpen && (
        <Sheet
          title="Share record"
          subtitle={jobHeading(job)}
          onClose={() => setOpen(false)}
          footer={<ActionButton icon="share" label="Share PDF" disabled={!online} onPress={send} />}
        >
          <AppText>
            A PDF of the measurements, the sign-off and every photo, defects too. It never holds notes, orders
            or reviews.
          </AppText>
          <TickRow label="Show the price" checked={prices} onChange={setPrices} />
          {!online && <Notice tone="warning" icon="wifi-off" title="Sharing needs a connection" />}
          {online && hasUnsent && (
            <Notice tone="warning" title="Changes that this device has not yet sent will be left out" />
          )}
        </Sheet>
      )}
    </>
  );
}
