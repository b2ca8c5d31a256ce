import { shallowEqual } from 'react-redux';

/** Most writes leave a list as it was, and then nothing is sorted or drawn again. */
export const REUSE_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};
