import type { ReactElement } from "react";

import type { ScreenProps } from "../../navigation/routes";
import { JobProof } from "./photos/JobProof";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

export function JobPhotosScreen({ jobId }: ScreenProps<"JobPhotos">): ReactElement {
  return (
    <>
      <ConnectionStrip />
      <JobProof jobId={jobId} />
    </>
  );
}
