// The screen palette is made for a navy background. These values keep its hues on white paper.

export const printColors = {
  paper: '#FFFFFF',
  surface: '#F1F6FB',
  text: '#0D1F3C',
  textSecondary: '#53617C',
  divider: '#DCE4EF',
  barTop: '#00C2F0',
  barBottom: '#2F7BF5',
  success: '#08774A',
};

export const printCategoryColors = {
  team_practice: '#009CC4',
  idp: '#8462E8',
  ball_skills: '#63A50F',
  video_review: '#E0529C',
  pro_review: '#D19A00',
  physical: '#EB6235',
  reflection: '#4C78E0',
};

export const printFontFamily = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";
