export const auth = {
  tagline: "From sketch to bend program, at the brake.",
  brandDrawing: "A formed hat section",
  username: "Username",
  usernameRequired: "Enter your username.",
  password: "Password",
  newPassword: "New password",
  passwordHelp: "At least 8 characters.",
  backToSignIn: "Back to sign-in",
  signIn: {
    title: "Sign in",
    expired: "Your session has ended. Sign in again; your saved changes are still on this device.",
    forgotPassword: "Forgot password",
  },
  server: {
    title: "Your shop's server",
    address: "Server address",
    change: "Server: {{address}}",
    missing: "Enter the server address",
    help: "Your administrator has it. It looks like bendline.example.com.",
    connect: "Connect",
  },
  reset: {
    title: "Reset your password",
    description: "Ask your shop's administrator for a reset code. It works once, within an hour.",
    code: "Reset code",
    codeRequired: "Enter the reset code.",
    submit: "Set password and sign in",
  },
  request: {
    title: "Request an account",
    description: "Your shop's administrator approves it.",
    name: "Your name",
    shopName: "Shop name",
    shopNameRequired: "Enter your shop's name.",
    shopCode: "Shop code (optional)",
    shopCodeHelp: "Six characters, from your administrator.",
    shopCodeLength: "A shop code has six characters.",
    isNewShop: "My shop is new to Bendline",
    submit: "Send request",
  },
  status: {
    titles: {
      pending: "Request pending",
      rejected: "Request rejected",
      removed: "You were removed from your shop",
    },
    approvers: {
      shopAdministrator:
        "The administrator of {{shopName}} has your request. Tap Refresh once they have approved it.",
      serverAdministrator:
        "You asked for {{shopName}} as a new shop, which the person who runs your Bendline server approves. To join a shop that exists, edit the request and add its code.",
    },
    reason: "Reason",
    removed:
      "Its parts are no longer on this device. Your unsent changes are kept in case you join again.",
    stillPending: "No decision yet.",
    signedInAs: "Signed in as {{username}}",
    refresh: "Refresh",
    edit: "Edit request",
    resend: "Send a new request",
  },
} as const;
