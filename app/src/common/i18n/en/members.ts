export const members = {
  title: "Members",
  loadFailed: "Couldn't load the members",
  offline: "Members needs a connection",
  shopCode: {
    title: "Shop code",
    description: "New people type it under Request an account.",
    share: "Share",
    message:
      "Join {{shopName}} on Bendline.\nServer address: {{serverUrl}}\nTap “Request an account” and enter the shop code {{code}}.",
  },
  requests: {
    title: "Requests",
    empty: "Nobody is waiting.",
    description: "An approved person starts as an operator.",
    withoutCode: "Didn't give the shop code",
    approve: "Approve",
    approveLabel: "Approve {{name}}",
    approved: "{{name}} can now use Bendline.",
    reject: "Reject",
    rejectLabel: "Reject {{name}}",
    reason: "Reason",
    reasonHelp: "They will see it, and can send a new request.",
    reasonRequired: "Enter a reason.",
  },
  list: {
    title: "People",
    description:
      "Setup leads also edit machines, tools and materials. Administrators also manage members.",
    you: "You",
    actions: "Manage {{name}}",
  },
  demote: {
    title: "Stop being an administrator?",
    message: "You will no longer see Members. Only another administrator can undo this.",
    confirm: "Change my role",
  },
  remove: {
    action: "Remove from shop",
    title: "Remove {{name}}?",
    message:
      "They lose access, and the shop's data leaves their devices at the next contact. Their parts stay.",
    confirm: "Remove",
  },
  resetCode: {
    action: "Issue reset code",
    title: "Reset code for {{name}}",
    message:
      "They tap Forgot password, then enter the username {{username}} and this code. It works once, within an hour.",
  },
} as const;
