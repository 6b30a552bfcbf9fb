import type { FieldError } from '@/services/api/sendRequest';

export class HttpError extends Error {
  readonly status: number;
  readonly fieldErrors: FieldError[];

  constructor(status: number, message: string, fieldErrors: FieldError[] = []) {
    super(message);
    this.status = status;
    this.fieldErrors = fieldErrors;
  }

  toBody(): { message: string; fieldErrors: FieldError[] } {
    return { message: this.message, fieldErrors: this.fieldErrors };
  }
}
