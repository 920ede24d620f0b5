from datetime import timedelta

from flask import render_template

from threepot.ports.mailer import Mail


def render_sign_in_mail(email: str, code: str, lifetime: timedelta) -> Mail:
    variables = {"code": code, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    return Mail(
        recipient=email,
        subject=f"{code} is your Threepot sign-in code",
        text_body=render_template("sign_in_code.txt", **variables),
        html_body=render_template("sign_in_code.html", **variables),
    )
