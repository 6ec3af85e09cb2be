export { WRONG_PASSCODES } from '../shows/passcode';
