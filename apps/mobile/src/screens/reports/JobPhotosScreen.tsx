import type { ReactElement } from "react";

import { ConnectionStrip } from "../../components";
import type { ScreenProps } from "../../navigation/routes";
import { JobProof } from "./photos/JobProof";

export function JobPhotosScreen({ jobId }: ScreenProps<"JobPhotos">): ReactElement {
  return (
    <>
      <ConnectionStrip />
      <JobProof jobId={jobId} />
    </>
  );
}
