/** About how long a thumb that is already on its way takes to land. The two taps of a double tap are closer still. */
export const TAP_GUARD_MS = 400;
