const english = {
  name: 'Home Nursing',
  otherLanguage: '中文',
  nurse: 'Nurse',
  yourNurse: 'Your nurse: ',
  appointment: 'Booked for ',
  you: 'You',
  loading: 'Loading…',
  offline: 'No connection. We keep trying, and your messages will be sent when it returns.',
  waitingForNurse: 'No nurse has taken your order yet. You can chat here as soon as one does.',
  linkEnded: 'This link no longer works: the order has ended, or part of the link is missing.',
  orderEnded: 'This order has ended. You can read the chat until you close this page.',
  messages: 'Messages',
  noMessages: 'Write to your nurse here. Keep this page open to receive calls. In an emergency, call 120.',
  message: 'Message',
  send: 'Send',
  addPicture: 'Photo',
  picture: 'Photo in the chat',
  pictureFailed: 'The photo could not be loaded',
  sending: 'Sending…',
  notSent: 'Not sent.',
  tooLate: 'Not sent: the order has ended.',
  badImage: 'Not sent: this file is not a JPEG or PNG photo.',
  tooLarge: 'Not sent: this photo is over 20 MB.',
  chatFull: 'Not sent: this chat can hold no more.',
  retry: 'Retry',
  discard: 'Remove',
  answer: 'Answer',
  decline: 'Decline',
  mute: 'Mute',
  unmute: 'Unmute',
  hangUp: 'Hang up',
  dismiss: 'Close',
  ringing: 'Your nurse is calling',
  connecting: 'Connecting…',
  connected: 'On a call with your nurse',
  interrupted: 'Weak connection. Reconnecting…',
  hung_up: 'Call ended',
  declined: 'You declined the call',
  unanswered: 'You missed a call from your nurse',
  failed: 'The call could not be connected. You can write below instead.',
  no_microphone: 'This page may not use the microphone. Allow it in your browser, or write below instead.',
};

export type Word = keyof typeof english;

const chinese: Record<Word, string> = {
  name: '上门护理',
  otherLanguage: 'English',
  nurse: '护士',
  yourNurse: '护士：',
  appointment: '预约时间：',
  you: '我',
  loading: '加载中…',
  offline: '网络已断开，正在重试。恢复后消息会自动发出。',
  waitingForNurse: '暂无护士接单。护士接单后，您即可在此沟通。',
  linkEnded: '此链接已失效：订单已结束，或链接不完整。',
  orderEnded: '订单已结束。关闭本页前，您仍可查看聊天内容。',
  messages: '消息记录',
  noMessages: '您可以在这里给护士留言。请保持本页打开，以便接听来电。如遇紧急情况，请拨打 120。',
  message: '消息',
  send: '发送',
  addPicture: '图片',
  picture: '聊天图片',
  pictureFailed: '图片加载失败',
  sending: '发送中…',
  notSent: '未发送。',
  tooLate: '未发送：订单已结束。',
  badImage: '未发送：该文件不是 JPEG 或 PNG 图片。',
  tooLarge: '未发送：图片超过 20 MB。',
  chatFull: '未发送：本次聊天已达上限。',
  retry: '重试',
  discard: '删除',
  answer: '接听',
  decline: '拒绝',
  mute: '静音',
  unmute: '取消静音',
  hangUp: '挂断',
  dismiss: '关闭',
  ringing: '护士来电',
  connecting: '正在接通…',
  connected: '正在与护士通话',
  interrupted: '网络不佳，正在重连…',
  hung_up: '通话已结束',
  declined: '您已拒绝来电',
  unanswered: '您有一个护士的未接来电',
  failed: '通话未能接通，您可以在下方留言。',
  no_microphone: '本页无法使用麦克风。请在浏览器中允许，或在下方留言。',
};

let inChinese = navigator.language.toLowerCase().startsWith('zh');
const painters: (() => void)[] = [];

export function say(word: Word): string {
  return (inChinese ? chinese : english)[word];
}

export function locale(): string {
  return inChinese ? 'zh-CN' : 'en-GB';
}

export function sayTime(instant: string): string {
  const parts = { month: 'short', day: 'numeric', hour: '2-digit', minute: '2-digit' } as const;
  return new Date(instant).toLocaleString(locale(), { ...parts, timeZone: 'Asia/Shanghai' });
}

/** Paints now, and again whenever the language changes. */
export function paintInEachLanguage(paint: () => void): void {
  painters.push(paint);
  paint();
}

export function switchLanguage(): void {
  inChinese = !inChinese;
  painters.forEach((paint) => paint());
}
