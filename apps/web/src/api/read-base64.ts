import { ApiError } from '@project-documentation/domain';

export function readBase64(file: File, maxBytes: number): Promise<string> {
  return new Promise((resolve, reject) => {
    if (file.size > maxBytes)
      throw new ApiError('file_too_large', `size ${file.size} exceeds the limit of ${maxBytes}`, {
        parameters: { limit: maxBytes },
      });
    const reader = new FileReader();
    reader.onload = () => resolve(extractBase64(reader.result as string));
    reader.onerror = () => reject(new Error(`cannot read ${file.name}`, { cause: reader.error }));
    reader.readAsDataURL(file);
  });
}

export const extractBase64 = (dataUrl: string): string => dataUrl.slice(dataUrl.indexOf(',') + 1);
