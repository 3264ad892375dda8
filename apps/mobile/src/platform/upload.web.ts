import type { Upload } from "../api/transport";
import { NetworkError, type RawResponse } from "../api/http";
import { keptBlob } from "./storage/files.web";
import { watchForStall } from "./stall";

/** XMLHttpRequest, because `fetch` reports no upload progress. */
export async function uploadFile({ url, headers, fields, file, onProgress }: Upload): Promise<RawResponse> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", await keptBlob(file), "photo.jpg");

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const stall = watchForStall(() => xhr.abort());
    xhr.open("POST", url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => {
      stall.moved();
      if (total > 0) onProgress(loaded / total);
    };
    xhr.onloadend = () => {
      stall.end();
      if (xhr.status === 0) reject(new NetworkError());
      else resolve({ status: xhr.status, text: xhr.responseText });
    };
    xhr.send(form);
  });
}
