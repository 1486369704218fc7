import click
from flask.cli import with_appcontext
from pydantic import ValidationError

from sekimap.accounts.companies import create_owner_company, create_user, find_active_user
from sekimap.accounts.schemas import NewCompany
from sekimap.database import db


@click.command("create-company")
@click.option("--name", prompt="Company name")
@click.option("--admin-name", prompt="Admin's name")
@click.option("--email", prompt="Admin's e-mail address")
@click.password_option()
@with_appcontext
def create_company_command(name: str, admin_name: str, email: str, password: str) -> None:
    """Create a company and its first admin."""
    try:
        values = NewCompany.model_validate(
            {"name": name, "admin_name": admin_name, "email": email, "password": password},
            by_name=True,
        )
    except ValidationError as error:
        messages = [f"{item['loc'][0]}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("; ".join(messages)) from None
    if find_active_user(values.email):
        raise click.ClickException(f"email: a user with the address {values.email} exists")

    company = create_owner_company(values.name)
    create_user(
        company,
        email=values.email,
        password=values.password,
        role="admin",
        display_name=values.admin_name,
    )
    db.session.commit()
    click.echo(f"Created company {company.id} with admin {values.email}")
