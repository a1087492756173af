# Runs PostgreSQL, the migrations and one server process. Settings come from .env.
name: godwit

x-server: &server
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgres://godwit:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/godwit
    HOST: 0.0.0.0
    PORT: 3000

services:
  database:
    image: postgres:17-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: godwit
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username godwit
      interval: 5s
      retries: 12

  migrate:
    <<: *server
    command: npm run migrate
    depends_on:
      database:
        condition: service_healthy

  server:
    <<: *server
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      # Loopback only: a reverse proxy on the host terminates TLS.
      - 127.0.0.1:3000:3000
    depends_on:
      migrate:
        condition: service_completed_successfully

volumes:
  database:
