interface ParseSuccess<Value> {
  readonly isValid: true;
  readonly value: Value;
}

interface ParseFailure<ErrorCode> {
  readonly isValid: false;
  readonly error: ErrorCode;
}

export type ParseResult<Value, ErrorCode extends string> =
  ParseSuccess<Value> | ParseFailure<ErrorCode>;

export function createSuccess<Value>(value: Value): ParseSuccess<Value> {
  return { isValid: true, value };
}

export function createFailure<ErrorCode extends string>(
  error: ErrorCode,
): ParseFailure<ErrorCode> {
  return { isValid: false, error };
}

/** A form reports the error `empty` only after a submit, and any other error at once. */
export function getVisibleError<ErrorCode extends string>(
  result: ParseResult<unknown, ErrorCode>,
  isEmptyErrorHidden: boolean,
): ErrorCode | null {
  return result.isValid || (isEmptyErrorHidden && result.error === 'empty')
    ? null
    : result.error;
}
