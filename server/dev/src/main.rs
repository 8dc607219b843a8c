use std::net::{Ipv4Addr, SocketAddr, TcpListener};
use std::path::PathBuf;

use anyhow::Context;
use clap::{Args, Parser};
use diesel::connection::SimpleConnection;
use diesel::{Connection, SqliteConnection};
use serde_json::json;
use tallygate_dev::clock::FakeClock;
use tallygate_dev::control::start_control_server;
use tallygate_dev::server::{DevServer, DevServerOptions};
use tallygate_server::{allocator, jobs, rendering, telemetry};
use url::Url;

#[derive(Parser)]
#[command(about)]
enum Command {
    /// Serve the API and the dev page, then print their addresses as one line of JSON
    Serve(ServeArguments),
    /// Run the SQL script on standard input; the benchmarks seed their databases with it
    ExecuteSql { database_path: String },
    #[command(hide = true)]
    Render,
}

#[derive(Args)]
struct ServeArguments {
    #[arg(long)]
    data_directory: PathBuf,
    /// Address of the API
    #[arg(long, default_value = "127.0.0.1:0")]
    listen_address: SocketAddr,
    /// Port of the dev page, which listens on loopback only
    #[arg(long, default_value_t = 0)]
    control_port: u16,
    /// Address at which a phone reaches the API, when it differs from the listen address
    #[arg(long)]
    public_url: Option<Url>,
}

fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(arguments) => serve(arguments),
        Command::ExecuteSql { database_path } => execute_sql(&database_path),
        Command::Render => rendering::run_job_from_stdin(),
    }
}

#[actix_web::main]
async fn serve(arguments: ServeArguments) -> anyhow::Result<()> {
    allocator::disable_purge_delay();
    telemetry::init_tracing("error,tallygate_server=warn,tallygate_dev=info");
    let options = DevServerOptions {
        listener: bind_listener(arguments.listen_address)?,
        data_directory: arguments.data_directory,
        render_executable: std::env::current_exe()?,
        clock: FakeClock::default(),
    };
    let dev_server = DevServer::start(options, |config, _| {
        if let Some(public_url) = arguments.public_url {
            config.public_url = public_url;
        }
    })
    .await?;
    jobs::spawn_jobs(&dev_server.state);

    let control_listener = bind_listener((Ipv4Addr::LOCALHOST, arguments.control_port).into())?;
    let control_url = format!("http://{}", control_listener.local_addr()?);
    println!(
        "{}",
        json!({ "apiUrl": dev_server.url, "controlUrl": control_url })
    );
    Ok(start_control_server(dev_server, control_listener)?.await?)
}

fn execute_sql(database_path: &str) -> anyhow::Result<()> {
    let script = std::io::read_to_string(std::io::stdin())?;
    Ok(SqliteConnection::establish(database_path)?.batch_execute(&script)?)
}

fn bind_listener(address: SocketAddr) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address).with_context(|| format!("cannot listen on {address}"))
}
