<!doctype html>
{# Tables and inline styles, because many mail clients drop style sheets and modern layout. -#}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light only" />
    <title>Your Threepot sign-in code</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f7fa">
    <table
      role="presentation"
      align="center"
      cellpadding="0"
      cellspacing="0"
      style="width: 100%; max-width: 480px; font-family: Inter, Helvetica, Arial, sans-serif"
    >
      <tr>
        <td style="padding: 24px; border-radius: 20px 20px 0 0; background: #00c896; color: #111">
          <div style="font-size: 26px; font-style: italic; font-weight: 800">Threepot</div>
          <div style="font-size: 13px; line-height: 19px">
            Three dinners from what you already have
          </div>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 0 0 20px 20px; background: #fff; color: #111">
          <h1 style="margin: 0 0 16px; font-size: 22px; font-style: italic">Your sign-in code</h1>
          <div style="padding: 20px 0; border-radius: 16px; background: #111; text-align: center">
            <strong style="color: #ebff00; font-size: 36px; letter-spacing: 8px">{{ code }}</strong>
          </div>
          <p style="margin: 16px 0 0; font-size: 16px; line-height: 24px">
            Enter it in the app to open your kitchen. It works once, for the next
            <strong>{{ lifetime_minutes }} minutes</strong>. Keep it to yourself: we will never ask
            you for it.
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #57606f; font-size: 13px; line-height: 19px">
          Didn’t ask for a code? You can ignore this message. Nobody can sign in with your address
          without it.
        </td>
      </tr>
    </table>
  </body>
</html>
