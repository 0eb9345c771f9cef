import { useState } from 'react';

/** What an editor's query first found, so that no sync changes or closes the form under the typist. */
export function useFirstFound<Result>(result: Result): Result {
  const [first, setFirst] = useState(result);
  if (result && !first) setFirst(result);
  return first || result;
}
