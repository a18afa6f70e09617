/** Each weight is a family of its own, so never set `fontWeight`. */
export const FONT = {regular: 'Pretendard-Regular', bold: 'Pretendard-Bold'};

export const TYPE = {
  caption: {fontSize: 12, lineHeight: 17},
  detail: {fontSize: 14, lineHeight: 20},
  body: {fontSize: 16, lineHeight: 23},
  heading: {fontSize: 18, lineHeight: 25},
  title: {fontSize: 20, lineHeight: 28},
};

export type TypeSize = keyof typeof TYPE;
