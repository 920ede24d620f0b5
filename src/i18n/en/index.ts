import { auth } from './auth';
import { common } from './common';
import { cooking } from './cooking';
import { dishPhoto } from './dishPhoto';
import { errors } from './errors';
import { ideas } from './ideas';
import { kitchen } from './kitchen';
import { photoCapture } from './photoCapture';
import { plans } from './plans';
import { privacy } from './privacy';
import { recipe } from './recipe';
import { saved } from './saved';
import { settings } from './settings';
import { shopping } from './shopping';

/** All interface text. */
export const en = {
  auth,
  common,
  cooking,
  dishPhoto,
  errors,
  ideas,
  kitchen,
  photoCapture,
  plans,
  privacy,
  recipe,
  saved,
  settings,
  shopping,
};
