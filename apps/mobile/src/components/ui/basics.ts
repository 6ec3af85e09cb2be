// The parts that signing in needs. The web app's first load imports these, since the index would bring them all.
export { Button, HUGE_TEXT_SCALE } from './Button';
export { FormNotice, FormText, submitWith, useSchemaForm, type Form } from './form';
export { ItemRow, SwitchRow } from './ItemRow';
export { NavyHeader, type Figure } from './NavyHeader';
export { Notice } from './Notice';
export { Page, Scroll } from './Page';
export { Divider, Panel } from './Panel';
export { Inline, Stack } from './Stack';
export { Text, type TextTone } from './Text';
export { showFailure, showToast } from './toast';
