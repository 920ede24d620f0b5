"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hmac", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("sending", "sent", "used", name="codestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("free_used", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "cook_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("dish_key", sa.Text(), nullable=False),
        sa.Column("cooked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_file_name", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cook_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_cook_events")),
    )
    op.create_index(
        op.f("ix_cook_events_user_id_revision"),
        "cook_events",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "pantry_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("english_name", sa.Text(), nullable=True),
        sa.Column("quantity_text", sa.Text(), nullable=True),
        sa.Column("is_leftover", sa.Boolean(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "typed", "photo", "shopping", name="pantrysource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("freshness_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pantry_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_pantry_items")),
    )
    op.create_index(
        op.f("ix_pantry_items_user_id_revision"),
        "pantry_items",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "af",
                "en",
                "nr",
                "nso",
                "ss",
                "st",
                "tn",
                "ts",
                "ve",
                "xh",
                "zu",
                "am",
                "ar",
                "bg",
                "bn",
                "cs",
                "da",
                "de",
                "el",
                "es",
                "fa",
                "fi",
                "fil",
                "fr",
                "gu",
                "ha",
                "he",
                "hi",
                "hr",
                "hu",
                "id",
                "ig",
                "it",
                "ja",
                "ko",
                "ms",
                "nb",
                "nl",
                "pl",
                "pt",
                "ro",
                "ru",
                "sn",
                "sv",
                "sw",
                "ta",
                "te",
                "th",
                "tr",
                "uk",
                "ur",
                "vi",
                "yo",
                "zh-Hans",
                "zh-Hant",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("speech_rate", sa.Double(), nullable=False),
        sa.Column(
            "diet",
            sa.Enum(
                "none",
                "vegetarian",
                "vegan",
                "pescatarian",
                "halal",
                "kosher",
                name="diet",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("serving_count", sa.Integer(), nullable=False),
        sa.Column("has_ai_consent", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_profiles")),
    )
    op.create_index(
        op.f("ix_profiles_user_id_revision"), "profiles", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "saved_recipes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_recipes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "recipe_id", name=op.f("pk_saved_recipes")),
    )
    op.create_index(
        op.f("ix_saved_recipes_user_id_revision"),
        "saved_recipes",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "shopping_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("english_name", sa.Text(), nullable=True),
        sa.Column("amount", sa.Text(), nullable=True),
        sa.Column("is_recipe_amount", sa.Boolean(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "produce",
                "meat_fish",
                "dairy",
                "bakery",
                "pantry",
                "frozen",
                "spices",
                "other",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recipe_id", sa.Uuid(), nullable=True),
        sa.Column("recipe_title", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shopping_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_shopping_items")),
    )
    op.create_index(
        op.f("ix_shopping_items_user_id_revision"),
        "shopping_items",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "skipped_dishes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("dish_key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "af",
                "en",
                "nr",
                "nso",
                "ss",
                "st",
                "tn",
                "ts",
                "ve",
                "xh",
                "zu",
                "am",
                "ar",
                "bg",
                "bn",
                "cs",
                "da",
                "de",
                "el",
                "es",
                "fa",
                "fi",
                "fil",
                "fr",
                "gu",
                "ha",
                "he",
                "hi",
                "hr",
                "hu",
                "id",
                "ig",
                "it",
                "ja",
                "ko",
                "ms",
                "nb",
                "nl",
                "pl",
                "pt",
                "ro",
                "ru",
                "sn",
                "sv",
                "sw",
                "ta",
                "te",
                "th",
                "tr",
                "uk",
                "ur",
                "vi",
                "yo",
                "zh-Hans",
                "zh-Hant",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("skipped_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_skipped_dishes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "dish_key", name=op.f("pk_skipped_dishes")),
    )
    op.create_index(
        op.f("ix_skipped_dishes_user_id_revision"),
        "skipped_dishes",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("store_key", sa.Text(), nullable=False),
        sa.Column("key_hashes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "grace_period",
                "on_hold",
                "paused",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "plan",
            sa.Enum("free", "home", "pro", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "next_plan",
            sa.Enum("free", "home", "pro", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payment_id", sa.Text(), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_key", sa.Text(), nullable=False),
        sa.Column("period_used", sa.Integer(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_key_hashes"),
        "subscriptions",
        ["key_hashes"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "usage_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "detection", "failed_generation", name="usagekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_usage_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_usage_events")),
    )
    op.create_index(op.f("ix_usage_events_user_id"), "usage_events", ["user_id"], unique=False)
    op.create_table(
        "generations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                name="generationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pantry_snapshot", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "af",
                "en",
                "nr",
                "nso",
                "ss",
                "st",
                "tn",
                "ts",
                "ve",
                "xh",
                "zu",
                "am",
                "ar",
                "bg",
                "bn",
                "cs",
                "da",
                "de",
                "el",
                "es",
                "fa",
                "fi",
                "fil",
                "fr",
                "gu",
                "ha",
                "he",
                "hi",
                "hr",
                "hu",
                "id",
                "ig",
                "it",
                "ja",
                "ko",
                "ms",
                "nb",
                "nl",
                "pl",
                "pt",
                "ro",
                "ru",
                "sn",
                "sv",
                "sw",
                "ta",
                "te",
                "th",
                "tr",
                "uk",
                "ur",
                "vi",
                "yo",
                "zh-Hans",
                "zh-Hant",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=True),
        sa.Column("subscription_id", sa.Uuid(), nullable=True),
        sa.Column("period_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_generations_subscription_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_generations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_generations")),
    )
    op.create_index(
        op.f("ix_generations_subscription_id"), "generations", ["subscription_id"], unique=False
    )
    op.create_index(
        op.f("ix_generations_user_id_revision"),
        "generations",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_index(
        "uq_generations_pending_user_id",
        "generations",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "recipes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "slot",
            sa.Enum("quickest", "filling", "surprise", name="slot", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("dish_key", sa.Text(), nullable=False),
        sa.Column(
            "illustration",
            sa.Enum(
                "baked_vegetables",
                "burger",
                "chicken",
                "curry",
                "dumplings",
                "eggs",
                "fish",
                "flatbread",
                "fritters",
                "meat",
                "noodles",
                "pancakes",
                "pasta",
                "pie",
                "pizza",
                "plate",
                "porridge",
                "rice",
                "salad",
                "sandwich",
                "seafood",
                "skillet",
                "stew",
                "taco",
                "wrap",
                name="dishillustration",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum(
                "af",
                "en",
                "nr",
                "nso",
                "ss",
                "st",
                "tn",
                "ts",
                "ve",
                "xh",
                "zu",
                "am",
                "ar",
                "bg",
                "bn",
                "cs",
                "da",
                "de",
                "el",
                "es",
                "fa",
                "fi",
                "fil",
                "fr",
                "gu",
                "ha",
                "he",
                "hi",
                "hr",
                "hu",
                "id",
                "ig",
                "it",
                "ja",
                "ko",
                "ms",
                "nb",
                "nl",
                "pl",
                "pt",
                "ro",
                "ru",
                "sn",
                "sv",
                "sw",
                "ta",
                "te",
                "th",
                "tr",
                "uk",
                "ur",
                "vi",
                "yo",
                "zh-Hans",
                "zh-Hant",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("serving_count", sa.Integer(), nullable=False),
        sa.Column("cost_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("currency_exponent", sa.Integer(), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("ingredients", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("steps", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("english_steps", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "generation_id"],
            ["generations.user_id", "generations.id"],
            name=op.f("fk_recipes_user_id_generation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipes")),
        sa.UniqueConstraint(
            "user_id", "generation_id", "slot", name=op.f("uq_recipes_user_id_generation_id_slot")
        ),
    )
    op.create_table(
        "recipe_reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "unsafe",
                "ignores_diet",
                "incorrect",
                "bad_translation",
                "offensive",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipe_id"],
            ["recipes.id"],
            name=op.f("fk_recipe_reports_recipe_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recipe_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("recipe_id", name=op.f("pk_recipe_reports")),
    )
    op.create_index(op.f("ix_recipe_reports_user_id"), "recipe_reports", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_recipe_reports_user_id"), table_name="recipe_reports")
    op.drop_table("recipe_reports")
    op.drop_table("recipes")
    op.drop_index(
        "uq_generations_pending_user_id",
        table_name="generations",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_generations_user_id_revision"), table_name="generations")
    op.drop_index(op.f("ix_generations_subscription_id"), table_name="generations")
    op.drop_table("generations")
    op.drop_index(op.f("ix_usage_events_user_id"), table_name="usage_events")
    op.drop_table("usage_events")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_check_at"), table_name="subscriptions")
    op.drop_index(
        op.f("ix_subscriptions_key_hashes"), table_name="subscriptions", postgresql_using="gin"
    )
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_skipped_dishes_user_id_revision"), table_name="skipped_dishes")
    op.drop_table("skipped_dishes")
    op.drop_index(op.f("ix_shopping_items_user_id_revision"), table_name="shopping_items")
    op.drop_table("shopping_items")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_saved_recipes_user_id_revision"), table_name="saved_recipes")
    op.drop_table("saved_recipes")
    op.drop_index(op.f("ix_profiles_user_id_revision"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_pantry_items_user_id_revision"), table_name="pantry_items")
    op.drop_table("pantry_items")
    op.drop_index(op.f("ix_cook_events_user_id_revision"), table_name="cook_events")
    op.drop_table("cook_events")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
