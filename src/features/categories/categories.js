import * as v from 'valibot';

export const CATEGORIES = {
  team_practice: { label: 'Team Practice', icon: 'account-group' },
  idp: { label: 'Development Plan', icon: 'bullseye-arrow' },
  ball_skills: { label: 'Ball Skills', icon: 'soccer' },
  video_review: { label: 'My Game Video', icon: 'video-outline' },
  pro_review: { label: 'Pro Matches', icon: 'television-play' },
  physical: { label: 'Physical', icon: 'run-fast' },
  reflection: { label: 'Reflection', icon: 'head-lightbulb-outline' },
};

export const CATEGORY_IDS = Object.keys(CATEGORIES);

export const DEFAULT_CATEGORY = 'ball_skills';

export const categorySchema = v.picklist(CATEGORY_IDS, 'Pick one of the seven categories');
